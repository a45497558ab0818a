import type { MessageTable } from '../messageTable';

export const banners = {} satisfies MessageTable;

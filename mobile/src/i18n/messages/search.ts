import type { MessageTable } from '../messageTable';

export const search = {} satisfies MessageTable;

import type { MessageTable } from '../messageTable';

export const listing = {} satisfies MessageTable;

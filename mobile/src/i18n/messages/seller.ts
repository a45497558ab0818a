import type { MessageTable } from '../messageTable';

export const seller = {} satisfies MessageTable;

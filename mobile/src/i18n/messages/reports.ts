import type { MessageTable } from '../messageTable';

export const reports = {} satisfies MessageTable;

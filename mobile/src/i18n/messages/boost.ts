import type { MessageTable } from '../messageTable';

export const boost = {} satisfies MessageTable;

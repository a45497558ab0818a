import type { MessageTable } from '../messageTable';

export const credits = {} satisfies MessageTable;

import type { MessageTable } from '../messageTable';

export const chat = {} satisfies MessageTable;

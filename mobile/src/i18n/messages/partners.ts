import type { MessageTable } from '../messageTable';

export const partners = {} satisfies MessageTable;

import type { MessageTable } from '../messageTable';

export const profiles = {} satisfies MessageTable;

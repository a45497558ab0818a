import type { MessageTable } from '../messageTable';

export const notices = {} satisfies MessageTable;

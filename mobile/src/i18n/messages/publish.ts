import type { MessageTable } from '../messageTable';

export const publish = {} satisfies MessageTable;

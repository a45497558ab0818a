import type { MessageTable } from '../messageTable';

export const alerts = {} satisfies MessageTable;

import type { MessageTable } from '../messageTable';

export const moderation = {} satisfies MessageTable;

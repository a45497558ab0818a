/** An expected failure of a command. Only its message is printed. */
export class CommandError extends Error {}

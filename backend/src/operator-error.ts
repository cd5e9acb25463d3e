/** A problem that the person at the terminal can fix. The command prints its message alone, with no stack. */
export class OperatorError extends Error {}

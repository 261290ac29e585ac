/** Something that the operator can put right. The command line prints its message alone. */
export class OperatorError extends Error {}

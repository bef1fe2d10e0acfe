/** Something that the operator can put right. It is printed without a stack trace. */
export class StartupError extends Error {}

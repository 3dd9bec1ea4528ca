/** A refusal that the operator can mend. Commands print its message without a stack. */
export class StartupError extends Error {}

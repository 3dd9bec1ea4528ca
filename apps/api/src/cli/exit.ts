export const EXIT = { failed: 1, usage: 2, needsConfirmation: 3 } as const;

/** Ends a command with this message and no stack. */
export class CommandError extends Error {
  constructor(
    message: string,
    readonly exitCode: number = EXIT.failed,
  ) {
    super(message);
  }
}

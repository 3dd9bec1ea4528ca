import type { ErrorCode } from "@car-auction/contract/errors";

/** Why a whole file is refused. Plain data, so that a worker can pass it on. */
export interface FileProblem {
  code: ErrorCode;
  data: Record<string, unknown>;
}

export class FileError extends Error {
  readonly problem: FileProblem;

  constructor(code: ErrorCode, data: Record<string, unknown> = {}) {
    super(code);
    this.problem = { code, data };
  }
}

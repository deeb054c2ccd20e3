import type { RefusalCode } from '@showfinch/contracts';

/** Each code has its sentence in `errors.json`. */
export type ErrorCode = RefusalCode | 'offline' | 'notAllowed' | 'unknown';

export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly params: { retryAfterSeconds?: number } = {},
  ) {
    super(code);
    this.name = 'AppError';
  }
}

export function errorCodeOf(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}

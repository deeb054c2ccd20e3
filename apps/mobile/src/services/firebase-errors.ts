import { isRefusalCode, type RefusalDetails } from '@showfinch/contracts';
import { AppError, type ErrorCode } from '../utils/app-error';

const BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'permission-denied': 'notAllowed',
  'not-found': 'notFound',
  unavailable: 'offline',
  cancelled: 'offline',
  'deadline-exceeded': 'offline',
  'functions/deadline-exceeded': 'offline',
  'functions/unauthenticated': 'signedOut',
  'auth/network-request-failed': 'offline',
  'auth/invalid-refresh-token': 'signedOut',
  'auth/invalid-user-token': 'signedOut',
  'auth/user-disabled': 'signedOut',
  'auth/user-token-expired': 'signedOut',
};

interface FirebaseFailure {
  code?: string;
  message?: string;
  details?: Partial<RefusalDetails>;
}

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const { code = '', message = '', details } = error as FirebaseFailure;
  if (isRefusalCode(details?.code)) {
    return new AppError(details.code, { retryAfterSeconds: details.retryAfterSeconds });
  }
  // The SDK ends its message with the HTTP status, which is 0 when no reply came.
  if (code === 'functions/internal' && message.endsWith('[0]')) return new AppError('offline');
  return new AppError(BY_FIREBASE_CODE[code] ?? 'unknown');
}

/** For `.catch`, so that a service throws only `AppError`. */
export function rethrow(error: unknown): never {
  throw toAppError(error);
}

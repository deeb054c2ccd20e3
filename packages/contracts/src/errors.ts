/** Each reason for which a callable refuses, with the callable protocol's status for it. */
export const REFUSAL_STATUS = {
  invalidRequest: 'invalid-argument',
  signedOut: 'unauthenticated',
  notFound: 'not-found',
  notOwner: 'permission-denied',
  notMember: 'permission-denied',
  tooManyRequests: 'resource-exhausted',
  mailUnavailable: 'unavailable',
  storeUnavailable: 'unavailable',

  invalidEmail: 'invalid-argument',
  invalidName: 'invalid-argument',
  invalidTitle: 'invalid-argument',
  invalidComment: 'invalid-argument',

  wrongCode: 'permission-denied',
  expiredCode: 'failed-precondition',
  tooManyGuesses: 'resource-exhausted',

  videoTooLong: 'out-of-range',
  fileTooLarge: 'out-of-range',
  partTooLarge: 'out-of-range',
  tooManyParts: 'out-of-range',
  photoTooLarge: 'out-of-range',
  uploadFinished: 'failed-precondition',
  recordingDeleted: 'not-found',

  privateRecording: 'permission-denied',
  passwordRequired: 'permission-denied',
  wrongPassword: 'permission-denied',
  invalidPassword: 'invalid-argument',

  invalidSegments: 'invalid-argument',
  staleVersion: 'failed-precondition',
  editInProgress: 'failed-precondition',
  notEditable: 'failed-precondition',

  ownsOrganization: 'failed-precondition',
  tooManyInvitations: 'resource-exhausted',
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** The `details` of a refusal's `HttpsError`. */
export interface RefusalDetails {
  code: RefusalCode;
  /** With `tooManyRequests`: how long to wait. */
  retryAfterSeconds?: number;
}

export function isRefusalCode(value: unknown): value is RefusalCode {
  return Object.keys(REFUSAL_STATUS).some((code) => code === value);
}

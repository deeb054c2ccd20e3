import {
  CODE_LIFETIME_MINUTES,
  MAX_COMMENT_LENGTH,
  MAX_FILE_BYTES,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_PHOTO_PIXELS,
  MAX_TITLE_LENGTH,
  MAX_VIDEO_MS,
  MIN_PASSWORD_LENGTH,
} from '@showfinch/contracts';
import { AppError, errorCodeOf } from '../utils/app-error';
import { i18n } from '.';

/** The limits as sentences name them. */
export const LIMITS = {
  codeMinutes: CODE_LIFETIME_MINUTES,
  maxComment: MAX_COMMENT_LENGTH,
  maxGigabytes: MAX_FILE_BYTES / 2 ** 30,
  maxHours: MAX_VIDEO_MS / 3_600_000,
  maxMegapixels: MAX_PHOTO_PIXELS / 1_000_000,
  maxName: MAX_NAME_LENGTH,
  maxPassword: MAX_PASSWORD_LENGTH,
  maxTitle: MAX_TITLE_LENGTH,
  minPassword: MIN_PASSWORD_LENGTH,
};

/** The sentence to show for anything that was thrown. */
export function errorMessage(error: unknown): string {
  const seconds = error instanceof AppError ? error.params.retryAfterSeconds : undefined;
  if (seconds === undefined) return i18n.t(`errors.${errorCodeOf(error)}`, LIMITS);
  return seconds < 60
    ? i18n.t('errors.waitSeconds', { count: seconds })
    : i18n.t('errors.waitMinutes', { count: Math.ceil(seconds / 60) });
}

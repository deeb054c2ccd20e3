import { MAX_TITLE_LENGTH, oneLine, titleSchema } from '@showfinch/contracts';
import { i18n } from '../i18n';

const ID_LENGTH = 20;
const ID_CHARACTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

/** Made on the phone, so that a take can start offline. It is unique, and no secret. */
export function newRecordingId(): string {
  const pick = (): string => ID_CHARACTERS.charAt(Math.random() * ID_CHARACTERS.length);
  return Array.from({ length: ID_LENGTH }, pick).join('');
}

export function titleFromDate(time: number): string {
  return new Date(time).toLocaleString(i18n.language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** The name without its extension, cut to a title's length, or null if that makes no title. */
export function titleFromFileName(name: string): string | null {
  const stem = oneLine(name.replace(/\.[a-z\d]{2,4}$/i, ''));
  const { value, error } = titleSchema.validate(stem.slice(0, MAX_TITLE_LENGTH));
  return error ? null : value;
}

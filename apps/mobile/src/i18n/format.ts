import { i18n } from '.';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** "5m ago" within a week, then the date. Hermes has no `Intl.RelativeTimeFormat`. */
export function formatAge(time: number, now = Date.now()): string {
  const age = now - time;
  if (age < MINUTE) return i18n.t('common.age.now');
  if (age < HOUR) return i18n.t('common.age.minutes', { count: Math.floor(age / MINUTE) });
  if (age < DAY) return i18n.t('common.age.hours', { count: Math.floor(age / HOUR) });
  if (age < 7 * DAY) return i18n.t('common.age.days', { count: Math.floor(age / DAY) });
  const date = new Date(time);
  const year = date.getFullYear() === new Date(now).getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(i18n.language, { month: 'short', day: 'numeric', year });
}

export function formatCount(count: number): string {
  return count.toLocaleString(i18n.language);
}

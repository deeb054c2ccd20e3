import { i18n } from '.';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

// Each is made once, since Hermes builds a format in native code and lists use them in every row.
const DAY_FORMAT = new Intl.DateTimeFormat(i18n.language, { month: 'short', day: 'numeric' });
const DATE_FORMAT = new Intl.DateTimeFormat(i18n.language, {
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});
const COUNT_FORMAT = new Intl.NumberFormat(i18n.language);

/** "5m ago" within a week, then the date. Hermes has no `Intl.RelativeTimeFormat`. */
export function formatAge(time: number, now: number): string {
  const age = now - time;
  if (age < MINUTE) return i18n.t('common.age.now');
  if (age < HOUR) return i18n.t('common.age.minutes', { count: Math.floor(age / MINUTE) });
  if (age < DAY) return i18n.t('common.age.hours', { count: Math.floor(age / HOUR) });
  if (age < 7 * DAY) return i18n.t('common.age.days', { count: Math.floor(age / DAY) });
  const date = new Date(time);
  const isThisYear = date.getFullYear() === new Date(now).getFullYear();
  return (isThisYear ? DAY_FORMAT : DATE_FORMAT).format(date);
}

export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}

import { CHART_DAYS } from '@showfinch/contracts';
import { Timestamp } from 'firebase-admin/firestore';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Days are in UTC, so that a team in several time zones sees one chart. */
export function dayOf(ms: number): string {
  return new Date(ms).toISOString().slice(0, 10);
}

/** The days of the chart, oldest first. */
export function chartDays(now: number): string[] {
  return Array.from({ length: CHART_DAYS }, (_, ago) => dayOf(now - ago * DAY_MS)).reverse();
}

export function daysFromNow(days: number): Timestamp {
  return Timestamp.fromMillis(Date.now() + days * DAY_MS);
}

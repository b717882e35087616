import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {parseISO} from 'date-fns/parseISO';

import {i18n} from '../i18n';

/** A string is ISO 8601. One without a time is a local date, so it never shifts with the zone. */
type DateInput = Date | string | number;

function parseDate(value: DateInput): Date {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** "12 January 2027" */
export function formatDate(value: DateInput): string {
  return format(parseDate(value), 'd MMMM yyyy');
}

/** "12 Jan" */
export function formatShortDate(value: DateInput): string {
  return format(parseDate(value), 'd MMM');
}

/** "Tuesday, 12 January" */
export function formatWeekdayDate(value: DateInput): string {
  return format(parseDate(value), 'EEEE, d MMMM');
}

/** "7:30 PM" */
export function formatTime(value: DateInput): string {
  return format(parseDate(value), 'p');
}

/** "Today", "Yesterday", "Tomorrow", "12 Jan" or, in another year, "12 Jan 2026". */
export function formatRelativeDate(value: DateInput, now: Date = new Date()): string {
  const date = parseDate(value);
  switch (differenceInCalendarDays(date, now)) {
    case -1:
      return i18n.t('date.yesterday');
    case 0:
      return i18n.t('date.today');
    case 1:
      return i18n.t('date.tomorrow');
    default:
      return isSameYear(date, now) ? formatShortDate(date) : format(date, 'd MMM yyyy');
  }
}

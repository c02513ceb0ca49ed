import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from './language';

/** An ISO date or date-time, epoch milliseconds, or a `Date`. */
export type DateInput = string | number | Date;

const CONVENTIONS = {
  fr: {
    locale: fr,
    firstDay: 'do',
    time: "H'\u00a0h\u00a0'mm",
    on: 'le',
    at: 'à',
    recentDays: ['aujourd’hui', 'hier'],
  },
  en: {
    locale: enGB,
    firstDay: 'd',
    time: 'H:mm',
    on: 'on',
    at: 'at',
    recentDays: ['today', 'yesterday'],
  },
};

// `parseISO` reads a date without a time as local midnight; `new Date` reads it as UTC.
function parseDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

function formatWithDay(date: Date, pattern: string, language: Language): string {
  const { locale, firstDay } = CONVENTIONS[language];
  return format(date, `${date.getDate() === 1 ? firstDay : 'd'}\u00a0${pattern}`, { locale });
}

function getYearPattern(date: Date, now: Date): string {
  return date.getFullYear() === now.getFullYear() ? '' : ' yyyy';
}

/** "12 mai 2026" */
export function formatDate(input: DateInput, language: Language): string {
  return formatWithDay(parseDate(input), 'MMMM yyyy', language);
}

/** "juin 2026" */
export function formatMonth(input: DateInput, language: Language): string {
  return format(parseDate(input), 'MMMM yyyy', { locale: CONVENTIONS[language].locale });
}

/** "4 février", with the year when it is not that of `now`. */
export function formatDay(input: DateInput, language: Language, now: Date): string {
  const date = parseDate(input);
  return formatWithDay(date, `MMMM${getYearPattern(date, now)}`, language);
}

/** "9 h 12" */
function formatTime(input: DateInput, language: Language): string {
  return format(parseDate(input), CONVENTIONS[language].time);
}

/** "4 janvier, 9 h 12" */
export function formatDateTime(input: DateInput, language: Language, now: Date): string {
  return `${formatDay(input, language, now)}, ${formatTime(input, language)}`;
}

/** "aujourd’hui", "hier" or "4 janv." */
export function formatRelativeDay(input: DateInput, language: Language, now: Date): string {
  const date = parseDate(input);
  return (
    CONVENTIONS[language].recentDays[differenceInCalendarDays(now, date)] ??
    formatWithDay(date, `MMM${getYearPattern(date, now)}`, language)
  );
}

/** "aujourd’hui à 6 h 00" or "le 4 janv. à 6 h 00", to follow a verb. */
export function formatMoment(input: DateInput, language: Language, now: Date): string {
  const { recentDays, on, at } = CONVENTIONS[language];
  const day = formatRelativeDay(input, language, now);
  return `${recentDays.includes(day) ? day : `${on} ${day}`} ${at} ${formatTime(input, language)}`;
}

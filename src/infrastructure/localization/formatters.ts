import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { de as germanDateLocale } from 'date-fns/locale/de';
import { enGB as englishDateLocale } from 'date-fns/locale/en-GB';

import { createTranslator } from './createTranslationHook';
import { de } from './locales/de';
import { en } from './locales/en';
import { useLanguage, type Language } from './useLanguage';

type DateInput = Date | string | number;

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB', 'PB'];

const LOCALES = {
  de: { messages: de, locale: germanDateLocale, dayPattern: 'd. MMM' },
  en: { messages: en, locale: englishDateLocale, dayPattern: 'd MMM' },
};

export interface Formatters {
  formatNumber: (value: number) => string;
  /** `0.32` → "32 %" */
  formatPercent: (fraction: number) => string;
  /** Decimal units: "6,4 MB" */
  formatByteCount: (byteCount: number) => string;
  /** "09:36" */
  formatTime: (date: DateInput) => string;
  /** "16. Jan. 2027" */
  formatDate: (date: DateInput) => string;
  /** "Heute", "Gestern", "Morgen", "7. Jan." or, in another year, the full date */
  formatDay: (date: DateInput, now?: Date) => string;
  /** "Heute, 09:36" */
  formatDateTime: (date: DateInput, now?: Date) => string;
  /** For past times in rows: "vor 5 Min.", "09:12", "gestern", "7. Jan." */
  formatRelativeTime: (date: DateInput, now?: Date) => string;
}

export function createFormatters(language: Language): Formatters {
  const { messages, locale, dayPattern } = LOCALES[language];
  const t = createTranslator(language, messages);
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });

  const formatTime = (date: DateInput) => format(date, 'HH:mm');
  const formatDate = (date: DateInput) => format(date, `${dayPattern} yyyy`, { locale });

  function formatByteCount(byteCount: number): string {
    let value = byteCount;
    let unitIndex = 0;
    // 999.95 is the smallest value that rounds to 1,000 with one fraction digit.
    while (value >= 999.95 && unitIndex < BYTE_UNITS.length - 1) {
      value /= 1000;
      unitIndex += 1;
    }
    return `${numberFormat.format(value)} ${BYTE_UNITS[unitIndex]}`;
  }

  function formatDay(date: DateInput, now = new Date()): string {
    const dayOffset = differenceInCalendarDays(date, now);
    if (dayOffset === 0) return t('time.today');
    if (dayOffset === -1) return t('time.yesterday');
    if (dayOffset === 1) return t('time.tomorrow');
    return isSameYear(date, now) ? format(date, dayPattern, { locale }) : formatDate(date);
  }

  function formatRelativeTime(date: DateInput, now = new Date()): string {
    const minutes = differenceInMinutes(now, date);
    if (minutes < 1) return t('time.justNow');
    if (minutes < 60) return t('time.minutesAgo', { minutes });
    const dayOffset = differenceInCalendarDays(date, now);
    if (dayOffset === 0) return formatTime(date);
    return dayOffset === -1 ? t('time.yesterday').toLowerCase() : formatDay(date, now);
  }

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatByteCount,
    formatTime,
    formatDate,
    formatDay,
    formatDateTime: (date, now) => `${formatDay(date, now)}, ${formatTime(date)}`,
    formatRelativeTime,
  };
}

const formatters = { de: createFormatters('de'), en: createFormatters('en') };

export function useFormatters(): Formatters {
  return formatters[useLanguage()];
}

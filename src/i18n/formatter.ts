import { getLocales } from 'expo-localization';

import { addCalendarDays, getToday, type CalendarDate, type DateRange } from '@/domain/dates';

import { i18n } from './i18n';

/** Shown in place of a figure that does not exist. */
export const MISSING_FIGURE = '–';

type Instant = string | number | Date;

function createFormatter(language: string) {
  const t = i18n.getFixedT(language);
  const locale = `${language}-${getLocales()[0].regionCode ?? 'US'}`;
  // Constructing an Intl format is slow on Hermes, and lists format thousands of values.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function formatInstant(instant: Instant, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
    dateFormats.set(key, format);
    return format.format(new Date(instant));
  }

  function formatNumber(value: number | string, options: Intl.NumberFormatOptions = {}): string {
    const key = JSON.stringify(options);
    const format = numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
    numberFormats.set(key, format);
    return format.format(Number(value));
  }

  /** "Mar 9", with the year when it is not the current one. */
  function formatDate(date: CalendarDate, options: Intl.DateTimeFormatOptions = {}): string {
    const year = date.startsWith(String(new Date().getFullYear())) ? undefined : 'numeric';
    const defaults = { month: 'short', day: 'numeric', year, timeZone: 'UTC' } as const;
    return formatInstant(`${date}T00:00:00Z`, { ...defaults, ...options });
  }

  /** "Tue, Mar 9". */
  function formatWeekdayDate(date: CalendarDate): string {
    return formatDate(date, { weekday: 'short' });
  }

  /** "Today", "Tomorrow", "Yesterday" or "Tue, Mar 9". */
  function formatRelativeDate(date: CalendarDate, timeZone: string): string {
    const today = getToday(timeZone);
    if (date === today) return t('common.today');
    if (date === addCalendarDays(today, 1)) return t('common.tomorrow');
    if (date === addCalendarDays(today, -1)) return t('common.yesterday');
    return formatWeekdayDate(date);
  }

  function formatDateRange({ start, end }: DateRange): string {
    return start === end ? formatDate(start) : `${formatDate(start)} – ${formatDate(end)}`;
  }

  /** "9:16 AM" in `timeZone`. */
  function formatTime(instant: Instant, timeZone: string): string {
    return formatInstant(instant, { hour: 'numeric', minute: '2-digit', timeZone });
  }

  /** "Mar 9, 9:16 AM" in `timeZone`. */
  function formatDateTime(instant: Instant, timeZone: string): string {
    const time = { hour: 'numeric', minute: '2-digit' } as const;
    return formatInstant(instant, { month: 'short', day: 'numeric', ...time, timeZone });
  }

  /** "6:30 AM" for the wall-clock time "06:30". */
  function formatClockTime(time: string): string {
    return formatTime(`2000-01-01T${time.slice(0, 5)}:00Z`, 'UTC');
  }

  /** "6 AM" for the hour 6. */
  function formatHour(hour: number): string {
    return formatInstant(Date.UTC(2000, 0, 1, hour), { hour: 'numeric', timeZone: 'UTC' });
  }

  /** "45 s", "38 min" or "3 h 26 min". */
  function formatDuration(seconds: number | null | undefined): string {
    if (seconds == null) return MISSING_FIGURE;
    if (seconds < 59.5) {
      return t('common.duration.seconds', { seconds: Math.max(0, Math.round(seconds)) });
    }
    const totalMinutes = Math.round(seconds / 60);
    const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
    if (parts.hours === 0) return t('common.duration.minutes', parts);
    return t(parts.minutes ? 'common.duration.hoursMinutes' : 'common.duration.hours', parts);
  }

  /** "18.1 tons" or "14.0 yd³". */
  function formatQuantity(quantity: number | string, unit: 't' | 'yd3'): string {
    const amount = formatNumber(quantity, { minimumFractionDigits: 1, maximumFractionDigits: 2 });
    return t(`common.quantity.${unit}`, { amount });
  }

  /** "420 m" or "3.4 km". */
  function formatDistance(meters: number): string {
    if (meters < 1000) return `${formatNumber(Math.round(meters))} m`;
    return `${formatNumber(meters / 1000, { maximumFractionDigits: 1 })} km`;
  }

  /** "12 loads · 221.7 tons", with cubic yards apart. */
  function formatLoadTotals(totals: {
    loadCount: number;
    tons: number | string;
    cubicYards: number | string;
  }): string {
    return joinDetails(
      t('common.loadCount', { count: totals.loadCount }),
      Number(totals.tons) > 0 && formatQuantity(totals.tons, 't'),
      Number(totals.cubicYards) > 0 && formatQuantity(totals.cubicYards, 'yd3'),
    );
  }

  function formatMoney(cents: number, currency: string): string {
    return formatNumber(cents / 100, { style: 'currency', currency });
  }

  /** "$120.00 per load". */
  function formatRate(rate: {
    basis: 'per_load' | 'per_ton' | 'per_hour';
    amountCents: number;
    currency: string;
  }): string {
    return t(`common.rate.${rate.basis}`, { amount: formatMoney(rate.amountCents, rate.currency) });
  }

  return {
    locale,
    formatInstant,
    formatNumber,
    formatDate,
    formatWeekdayDate,
    formatRelativeDate,
    formatDateRange,
    formatTime,
    formatDateTime,
    formatClockTime,
    formatHour,
    formatDuration,
    formatQuantity,
    formatDistance,
    formatLoadTotals,
    formatMoney,
    formatRate,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

const formatters = new Map<string, Formatter>();

export function getFormatter(language: string): Formatter {
  const formatter = formatters.get(language) ?? createFormatter(language);
  formatters.set(language, formatter);
  return formatter;
}

/** "#0912". */
export function formatTicketNumber(number: number): string {
  return `#${String(number).padStart(4, '0')}`;
}

/** Joins the present parts with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

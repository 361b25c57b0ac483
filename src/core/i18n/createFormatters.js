import { addLocalDays, toLocalDateKey } from '../utilities/localDate';

const DATE_FORMATS = {
  day: { day: 'numeric', month: 'long' },
  dayWithYear: { day: 'numeric', month: 'long', year: 'numeric' },
  shortDay: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthWithYear: { month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
};

/** Formats numbers and dates (a `Date`, an ISO timestamp or milliseconds) with only the `Intl` of Hermes. */
export function createFormatters(locale, t) {
  // Constructing a formatter is slow on Android, so each is made on first use and kept.
  const dateFormats = {};
  let numberFormat;

  function formatDate(date, formatName = 'dayWithYear') {
    dateFormats[formatName] ??= new Intl.DateTimeFormat(locale, DATE_FORMATS[formatName]);
    return dateFormats[formatName].format(new Date(date));
  }

  function formatNumber(value) {
    numberFormat ??= new Intl.NumberFormat(locale);
    return numberFormat.format(value);
  }

  /** "Today", "Yesterday", "4 January", or the date with its year. */
  function formatDay(date) {
    const now = new Date();
    const dateKey = toLocalDateKey(new Date(date));
    if (dateKey === toLocalDateKey(now)) return t('common.today');
    if (dateKey === toLocalDateKey(addLocalDays(now, -1))) return t('common.yesterday');
    return formatDate(date, new Date(date).getFullYear() === now.getFullYear() ? 'day' : 'dayWithYear');
  }

  return {
    formatDate,
    formatDay,
    formatNumber,
    formatDayAndTime: (date) => `${formatDay(date)}, ${formatDate(date, 'time')}`,
    /** "+6", "−27" or "0". */
    formatChange: (value) => `${['−', '', '+'][Math.sign(value) + 1]}${formatNumber(Math.abs(value))}`,
  };
}

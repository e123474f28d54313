import { formatClockTime, formatDate } from './format';
import { parseOpeningPeriods } from './openingPeriods';

const MIDNIGHT_TIMES = ['00:00', '24:00'];

/** Formats `opens` and `closes` (HH:MM) as "11:00 – 22:00", or as open all day. */
export function formatHoursInterval({ opens, closes }, t) {
  if (MIDNIGHT_TIMES.includes(opens) && MIDNIGHT_TIMES.includes(closes)) {
    return t('guidance.hours.allDay');
  }
  return t('guidance.hours.interval', {
    opens: formatClockTime(opens),
    closes: formatClockTime(closes),
  });
}

/**
 * @param {number} dayIndex 0 for Monday.
 * @param {'long' | 'short'} weekday
 */
export function formatWeekday(dayIndex, weekday) {
  // 1 January 2024 was a Monday.
  return formatDate(new Date(2024, 0, 1 + dayIndex), { weekday });
}

/** Formats an OpenStreetMap `opening_hours` value a period a line; an unsupported one as it is. */
export function formatOpeningHours(openingHours, t) {
  const lines = parseOpeningPeriods(openingHours)?.map((period) => {
    const weekdays = period.days.map((day) => formatWeekday(day, 'short')).join(', ');
    return `${weekdays}: ${formatHoursInterval(period, t)}`;
  });
  return lines?.join('\n') || openingHours;
}

import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {i18n} from './index';

const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * KILOBYTE;

const WEEKDAY_FORMAT = new Intl.DateTimeFormat(undefined, {weekday: 'long'});
const DAY_FORMAT = new Intl.DateTimeFormat(undefined, {day: 'numeric', month: 'short'});
const DAY_AND_YEAR_FORMAT = new Intl.DateTimeFormat(undefined, {day: 'numeric', month: 'short', year: 'numeric'});
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, {hour: '2-digit', minute: '2-digit'});

function formatDay(date, now) {
    const dayCount = differenceInCalendarDays(now, date);
    if (dayCount === 0 || dayCount === 1) {
        return i18n.t(dayCount === 0 ? 'date.today' : 'date.yesterday');
    }
    if (dayCount > 1 && dayCount < 7) {
        return WEEKDAY_FORMAT.format(date);
    }
    return (date.getFullYear() === now.getFullYear() ? DAY_FORMAT : DAY_AND_YEAR_FORMAT).format(date);
}

/**
 * @param {string | number} timestamp An ISO string or milliseconds since the epoch.
 * @param {Date} [now]
 * @returns {string} "Just now", "2 min ago", "3 h ago", "Yesterday", "Monday" or "3 Jan".
 */
export function formatRelativeDate(timestamp, now = new Date()) {
    const date = new Date(timestamp);
    const minuteCount = differenceInMinutes(now, date);
    if (minuteCount < 60) {
        return minuteCount < 1 ? i18n.t('date.justNow') : i18n.t('date.minutesAgo', {count: minuteCount});
    }
    return differenceInCalendarDays(now, date) === 0 ? i18n.t('date.hoursAgo', {count: Math.floor(minuteCount / 60)}) : formatDay(date, now);
}

/**
 * @param {string | number} timestamp
 * @returns {string} The time of day in the phone's format.
 */
export function formatTime(timestamp) {
    return TIME_FORMAT.format(new Date(timestamp));
}

/**
 * @param {string | number} timestamp
 * @param {Date} [now]
 * @returns {string} For example "Yesterday, 21:40".
 */
export function formatDateTime(timestamp, now = new Date()) {
    return i18n.t('date.dayAndTime', {day: formatDay(new Date(timestamp), now), time: formatTime(timestamp)});
}

/**
 * @param {number} byteCount
 * @returns {string} For example "12 bytes", "11.4 KB" or "2 MB".
 */
export function formatSize(byteCount) {
    if (byteCount < KILOBYTE) {
        return i18n.t('size.bytes', {count: byteCount});
    }
    const [key, unit] = byteCount < MEGABYTE ? ['size.kilobytes', KILOBYTE] : ['size.megabytes', MEGABYTE];
    return i18n.t(key, {amount: Number((byteCount / unit).toFixed(1))});
}

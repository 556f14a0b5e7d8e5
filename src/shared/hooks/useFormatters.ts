import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

/** An ISO 8601 string, epoch milliseconds or a Date. */
type Time = string | number | Date;

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

function createFormatters(t: TFunction) {
  function formatDate(time: Time): string {
    return format(time, isThisYear(time) ? t('time.datePattern') : t('time.dateWithYearPattern'));
  }

  /** Omits the date when `time` is today. */
  function formatDateTime(time: Time): string {
    const clockTime = format(time, t('time.clockPattern'));
    return isToday(time) ? clockTime : t('time.dateTime', { date: formatDate(time), clockTime });
  }

  function formatRelativeTime(time: Time): string {
    const elapsedMs = Date.now() - new Date(time).getTime();
    if (elapsedMs < millisecondsInMinute) {
      return t('time.justNow');
    }
    if (elapsedMs < millisecondsInHour) {
      return t('time.minutesAgo', { minutes: Math.floor(elapsedMs / millisecondsInMinute) });
    }
    if (elapsedMs < millisecondsInDay) {
      return t('time.hoursAgo', { hours: Math.floor(elapsedMs / millisecondsInHour) });
    }
    const days = Math.floor(elapsedMs / millisecondsInDay);
    return days < 14 ? t('time.daysAgo', { days }) : formatDate(time);
  }

  function formatDuration(durationMs: number): string {
    const totalSeconds = Math.max(0, Math.round(durationMs / 1000));
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = totalSeconds % 60;
    if (hours > 0) {
      return t('time.hoursMinutes', { hours, minutes });
    }
    return minutes > 0
      ? t('time.minutesSeconds', { minutes, seconds })
      : t('time.seconds', { seconds });
  }

  function formatFileSize(byteCount: number): string {
    if (byteCount >= MEGABYTE) {
      return `${Number((byteCount / MEGABYTE).toFixed(1))} MB`;
    }
    return byteCount >= KILOBYTE ? `${Math.round(byteCount / KILOBYTE)} KB` : `${byteCount} B`;
  }

  return { formatDate, formatDateTime, formatRelativeTime, formatDuration, formatFileSize };
}

/** Returns formatters for the current language and the device's time zone. */
export function useFormatters() {
  const { t } = useTranslation();
  return createFormatters(t);
}

import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/hooks';
import { getDayStart, type CalendarDay, type DayRange } from '../model/calendar';

export function useSprintFormatters() {
  const { t, i18n } = useTranslation('sprints');
  const { formatDate } = useFormatters();

  function formatDay(day: CalendarDay): string {
    return formatDate(getDayStart(day));
  }

  function formatDayRange(dates: DayRange | undefined): string {
    return dates ? `${formatDay(dates.start)} – ${formatDay(dates.end)}` : t('noDates');
  }

  function formatWeekday(day: CalendarDay): string {
    return getDayStart(day).toLocaleDateString(i18n.language, { weekday: 'long' });
  }

  return { formatDay, formatDayRange, formatWeekday };
}

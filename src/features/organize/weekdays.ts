import { useTranslation } from 'react-i18next';

import { addDaysToDate, useFormatters } from '@/shared/format';

/** ISO numbers: Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const REFERENCE_SUNDAY = '2000-12-31';

export function useWeekdayNames() {
  const { t } = useTranslation('organize');
  const { formatWeekday } = useFormatters();
  const getShortName = (weekday: number) => formatWeekday(addDaysToDate(REFERENCE_SUNDAY, weekday));
  return {
    getShortName,
    getInitial: (weekday: number) => t('weekdayInitials').charAt(weekday - 1),
    /** `Tue, Thu` or `Every day` */
    formatWeekdays: (weekdays: number[]) =>
      weekdays.length === WEEKDAYS.length
        ? t('series.everyDay')
        : weekdays.map(getShortName).join(', '),
  };
}

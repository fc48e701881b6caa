import { useTranslation } from 'react-i18next';

import { useGameTitle } from '@/features/games';
import type { SeriesSummary } from '@/shared/api/generated';
import { ListRow } from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';

import { useWeekdayNames } from '../weekdays';

export function SeriesRow({ series, onPress }: { series: SeriesSummary; onPress?: () => void }) {
  const { t } = useTranslation('organize');
  const { formatTime, formatPrice, formatDayAndMonth } = useFormatters();
  const { formatWeekdays } = useWeekdayNames();
  const title = useGameTitle(series);
  const { weekdays, firstDate, lastDate, localStartTime } = series;
  return (
    <ListRow
      icon="repeat"
      title={title}
      subtitle={joinDetails(
        formatWeekdays(weekdays),
        formatTime(`${firstDate}T${localStartTime}Z`),
        formatPrice(series.priceMinor, series),
        lastDate &&
          lastDate >= firstDate &&
          t('series.until', { date: formatDayAndMonth(lastDate) }),
      )}
      onPress={onPress}
    />
  );
}

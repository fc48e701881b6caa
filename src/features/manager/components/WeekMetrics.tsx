import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Dashboard } from '@/shared/api/generated';
import { MetricTile, Skeleton } from '@/shared/components';
import { useFormatters } from '@/shared/format';

export function WeekMetrics({ dashboard }: { dashboard: Dashboard | undefined }) {
  const { t } = useTranslation('manager');
  const { formatNumber, formatPercent, formatMoney } = useFormatters();
  if (!dashboard) return <Skeleton className="h-[110px] rounded-card" />;
  const { goingCount, capacity, takings } = dashboard;
  return (
    <View className="flex-row flex-wrap gap-2">
      <MetricTile icon="people-outline" label={t('bookings')} value={formatNumber(goingCount)} />
      <MetricTile
        icon="speedometer-outline"
        label={t('spotsFilled')}
        value={capacity > 0 ? formatPercent(goingCount / capacity) : '–'}
      />
      {takings.map((total) => (
        <MetricTile
          key={total.currency}
          icon="cash-outline"
          label={t('takings')}
          value={formatMoney(total.amountMinor, total)}
        />
      ))}
    </View>
  );
}

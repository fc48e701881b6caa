import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LedgerEntry } from '@/shared/api/generated';
import { IconTile, ListRow, Text } from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';
import { useIsCompact } from '@/shared/hooks';

const APPEARANCES = {
  pending_takings: { icon: 'hourglass-outline', iconColor: 'warning', amountColor: 'secondary' },
  takings: { icon: 'football-outline', iconColor: 'lime', amountColor: 'lime' },
  payout: { icon: 'arrow-up', iconColor: 'cyan', amountColor: 'primary' },
} as const;

export function LedgerRow({ entry }: { entry: LedgerEntry }) {
  const { t } = useTranslation('payouts');
  const navigation = useNavigation();
  const { formatMoney, formatShortDate, formatDayAndMonth } = useFormatters();
  const { icon, iconColor, amountColor } = APPEARANCES[entry.kind];
  const isCompact = useIsCompact();
  const isPayout = entry.kind === 'payout';

  return (
    <View className="py-1">
      <ListRow
        leading={!isCompact && <IconTile icon={icon} color={iconColor} />}
        title={isPayout ? t('ledger.payout') : (entry.description ?? '')}
        subtitle={joinDetails(
          formatShortDate(isPayout ? new Date(entry.occurredAt) : entry.occurredAt),
          isPayout && entry.description,
          entry.kind === 'pending_takings' &&
            entry.owedFrom &&
            t('ledger.owedFrom', { date: formatDayAndMonth(new Date(entry.owedFrom)) }),
        )}
        trailing={
          <Text weight="semibold" color={amountColor} isTabular>
            {isPayout ? '−' : '+'}
            {formatMoney(entry.amountMinor, entry)}
          </Text>
        }
        hasChevron={false}
        onPress={
          isPayout
            ? undefined
            : () => navigation.navigate('TimeslotDetail', { timeslotId: entry.id })
        }
      />
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGameTitle } from '@/features/games';
import type { PaymentSummary } from '@/shared/api/generated';
import { Badge, Card, Text } from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';

const BADGES = {
  pending: { color: 'warning', icon: 'hourglass-outline' },
  settled: { color: 'success', icon: 'checkmark' },
  failed: { color: 'error', icon: 'close' },
  refunding: { color: 'warning', icon: 'return-down-back' },
  refunded: { color: 'cyan', icon: 'return-down-back' },
} as const;

export function PaymentCard({ payment }: { payment: PaymentSummary }) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const { formatDayAndTime, formatFullDate, formatMoney } = useFormatters();
  const { timeslot, refundReason, spotCount } = payment;
  const title = useGameTitle(timeslot);
  const status = payment.status === 'settled' && refundReason ? 'refunding' : payment.status;
  const isVoid = status === 'failed' || status === 'refunded';

  return (
    <Card
      className="gap-2"
      onPress={() => navigation.navigate('TimeslotDetail', { timeslotId: timeslot.id })}
    >
      <View>
        <View className="flex-row gap-3">
          <Text weight="semibold" className="flex-1">
            {title}
          </Text>
          <Text
            variant="heading"
            color={isVoid ? 'secondary' : 'primary'}
            isTabular
            style={isVoid && { textDecorationLine: 'line-through' }}
          >
            {formatMoney(payment.amountMinor, payment)}
          </Text>
        </View>
        <Text variant="small" color="secondary">
          {joinDetails(formatDayAndTime(timeslot.start), timeslot.venueName)}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge label={t(`history.status.${status}`)} {...BADGES[status]} />
        <Text variant="caption" color="secondary">
          {joinDetails(
            spotCount > 1 && t('spotCount', { count: spotCount }),
            formatFullDate(new Date(payment.refundedAt ?? payment.createdAt)),
          )}
        </Text>
      </View>
      {refundReason !== null && (
        <Text variant="small" color="secondary">
          {t(`refundReason.${refundReason}`)}
        </Text>
      )}
    </Card>
  );
}

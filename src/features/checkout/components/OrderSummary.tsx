import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGameTitle } from '@/features/games';
import { api, type PaymentDetail } from '@/shared/api/generated';
import { Card, Divider, Text, VenueImage } from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';

export function OrderSummary({ payment }: { payment: PaymentDetail }) {
  const { t } = useTranslation('checkout');
  const { formatDayAndTime, formatMoney } = useFormatters();
  const { timeslot, spotCount } = payment;
  const total = formatMoney(payment.amountMinor, payment);
  const title = useGameTitle(timeslot);
  const venue = api.endpoints.getTimeslot.useQueryState({ timeslotId: timeslot.id }).data?.venue;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <VenueImage surface={venue?.surface} photoUrl={venue?.photoUrl} />
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          <Text variant="small" color="secondary">
            {joinDetails(formatDayAndTime(timeslot.start), timeslot.venueName)}
          </Text>
        </View>
      </View>
      <Divider />
      <View accessible className="flex-row items-baseline gap-1.5">
        <Text color="secondary" className="flex-1">
          {joinDetails(t('total'), spotCount > 1 && t('spotCount', { count: spotCount }))}
        </Text>
        <Text variant="title" weight="bold" isTabular>
          {total}
        </Text>
        {!total.includes(payment.currency) && (
          <Text variant="small" weight="semibold" color="secondary">
            {payment.currency}
          </Text>
        )}
      </View>
    </Card>
  );
}

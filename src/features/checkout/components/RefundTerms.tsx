import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, type PaymentDetail } from '@/shared/api/generated';
import { Icon, Text } from '@/shared/components';
import { useFormatters } from '@/shared/format';

export function RefundTerms({ payment }: { payment: PaymentDetail }) {
  const { t } = useTranslation('checkout');
  const { formatShortDate, formatTime } = useFormatters();
  const deadline = api.endpoints.getTimeslot.useQueryState({ timeslotId: payment.timeslot.id }).data
    ?.refundDeadline;
  if (!deadline) return null;

  const isRefundable = Date.parse(payment.serverTime) < Date.parse(deadline);
  return (
    <View className="flex-row gap-2 px-1">
      <Icon name="refresh" size={18} color={isRefundable ? 'secondary' : 'warning'} />
      <Text variant="small" color={isRefundable ? 'secondary' : 'warning'} className="flex-1">
        {isRefundable
          ? t('terms.refundable', { date: formatShortDate(deadline), time: formatTime(deadline) })
          : t('terms.final')}
      </Text>
    </View>
  );
}

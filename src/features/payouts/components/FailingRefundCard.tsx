import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FailingRefund } from '@/shared/api/generated';
import {
  Badge,
  BadgeGroup,
  Button,
  Card,
  showError,
  showInfo,
  showSuccess,
  Text,
} from '@/shared/components';
import { useFormatters } from '@/shared/format';
import { useIsOnline } from '@/state';

import { useRetryRefundMutation } from '../api';

export function FailingRefundCard({ refund }: { refund: FailingRefund }) {
  const { t } = useTranslation(['payouts', 'common']);
  const navigation = useNavigation();
  const { formatMoney, formatDayAndTime } = useFormatters();
  const isOnline = useIsOnline();
  const [retryRefund] = useRetryRefundMutation();

  async function requestRetry(): Promise<void> {
    const { data: retry, error } = await retryRefund({ refundId: refund.id });
    if (error) showError(error);
    else if (retry.isConfirmed) showSuccess(t('refund.confirmed'));
    else showInfo(t('refund.stillUnconfirmed'));
  }

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Text weight="semibold" className="flex-1">
          {refund.payerName || t('common:formerPlayer')}
        </Text>
        <Text variant="heading" isTabular>
          {formatMoney(refund.amountMinor, refund)}
        </Text>
      </View>
      <BadgeGroup>
        <Badge
          color="error"
          label={
            refund.failureCount > 0
              ? t('refund.failureCount', { count: refund.failureCount })
              : t('refund.unconfirmed')
          }
        />
        <Badge
          label={t('refund.nextAttempt', {
            time: formatDayAndTime(new Date(refund.nextAttemptAt)),
          })}
        />
      </BadgeGroup>
      {refund.lastError !== null && (
        <Text variant="small" color="secondary" selectable>
          {t('refund.lastError', { error: refund.lastError })}
        </Text>
      )}

      <Text variant="caption" color="secondary" selectable>
        {t('refund.reference', { reference: refund.processorTxnId })}
      </Text>
      <View className="mt-1 flex-row gap-2">
        <Button
          label={t('refund.openGame')}
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={() => navigation.navigate('TimeslotDetail', { timeslotId: refund.timeslotId })}
        />
        <Button
          label={t('refund.retry')}
          size="small"
          className="flex-1"
          isDisabled={!isOnline}
          onPress={requestRetry}
        />
      </View>
    </Card>
  );
}

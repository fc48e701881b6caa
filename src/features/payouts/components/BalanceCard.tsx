import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Balance } from '@/shared/api/generated';
import { Card, Divider, Text } from '@/shared/components';
import { useFormatters } from '@/shared/format';

function Amount({
  label,
  value,
  isMain = false,
}: {
  label: string;
  value: string;
  isMain?: boolean;
}) {
  return (
    <View accessible aria-label={`${label}: ${value}`} className="shrink grow">
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <Text variant={isMain ? 'display' : 'heading'} color={isMain ? 'lime' : 'primary'} isTabular>
        {value}
      </Text>
    </View>
  );
}

export function BalanceCard({ balance }: { balance: Balance }) {
  const { t } = useTranslation('payouts');
  const { formatMoney } = useFormatters();
  return (
    <Card className="gap-3">
      <Amount isMain label={t('balance.owed')} value={formatMoney(balance.owedMinor, balance)} />
      <Divider />
      <View className="flex-row gap-3">
        <Amount label={t('balance.pending')} value={formatMoney(balance.pendingMinor, balance)} />
        <Amount label={t('balance.paid')} value={formatMoney(balance.paidMinor, balance)} />
      </View>
    </Card>
  );
}

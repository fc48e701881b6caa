import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Balance } from '@/shared/api/generated';
import { Card, Chip, ChipGroup, Divider, Text } from '@/shared/components';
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
    <View accessible aria-label={`${label}: ${value}`} className={isMain ? undefined : 'flex-1'}>
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <Text variant={isMain ? 'display' : 'heading'} color={isMain ? 'lime' : 'primary'} isTabular>
        {value}
      </Text>
    </View>
  );
}

/** One currency at a time, since totals never add currencies. */
export function BalanceCard({ balances }: { balances: Balance[] }) {
  const { t } = useTranslation('payouts');
  const { formatMoney } = useFormatters();
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const balance = balances.find(({ currency }) => currency === selectedCurrency) ?? balances[0];
  if (balance === undefined) return null;

  return (
    <Card className="gap-3">
      {balances.length > 1 && (
        <ChipGroup>
          {balances.map(({ currency }) => (
            <Chip
              key={currency}
              role="radio"
              label={currency}
              isSelected={currency === balance.currency}
              onPress={() => setSelectedCurrency(currency)}
            />
          ))}
        </ChipGroup>
      )}
      <Amount isMain label={t('balance.owed')} value={formatMoney(balance.owedMinor, balance)} />
      <Divider />
      <View className="flex-row gap-3">
        <Amount label={t('balance.pending')} value={formatMoney(balance.pendingMinor, balance)} />
        <Amount label={t('balance.paid')} value={formatMoney(balance.paidMinor, balance)} />
      </View>
    </Card>
  );
}

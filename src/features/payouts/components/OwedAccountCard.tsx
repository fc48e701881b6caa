import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Balance, PayoutQueueItem } from '@/shared/api/generated';
import { Button, Card, Sheet, Text } from '@/shared/components';
import { useFormatters } from '@/shared/format';
import { useIsOnline } from '@/state';

import { AccountHolder } from './AccountHolder';
import { PayoutForm } from './PayoutForm';

function OwedBalanceRow({ account, balance }: { account: PayoutQueueItem; balance: Balance }) {
  const { t } = useTranslation('payouts');
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const owedAmount = formatMoney(balance.owedMinor, balance);
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Text variant="heading" isTabular className="grow">
        {owedAmount}
      </Text>
      <Button
        label={t('record.open')}
        accessibilityLabel={`${t('record.open')}: ${owedAmount}`}
        size="small"
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('record.title')}>
        <PayoutForm account={account} balance={balance} onRecorded={() => setIsSheetOpen(false)} />
      </Sheet>
    </View>
  );
}

export function OwedAccountCard({ account }: { account: PayoutQueueItem }) {
  return (
    <Card className="gap-3" accessibilityLabel={account.holderName}>
      <AccountHolder account={account} detail={account.processorReference ?? ''} />
      {account.balances
        .filter((balance) => balance.owedMinor > 0)
        .map((balance) => (
          <OwedBalanceRow key={balance.currency} account={account} balance={balance} />
        ))}
    </Card>
  );
}

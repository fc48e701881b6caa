import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageSheet } from '@/features/venues';
import type { PayoutQueueItem } from '@/shared/api/generated';
import { Button, Card, showSuccess } from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';
import { useIsOnline } from '@/state';

import { useActivatePayoutAccountMutation, useRejectPayoutAccountMutation } from '../api';
import { AccountHolder } from './AccountHolder';

export function AccountRequestCard({ account }: { account: PayoutQueueItem }) {
  const { t } = useTranslation('payouts');
  const { formatRelativeTime } = useFormatters();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'activate' | 'reject' | null>(null);
  const [activateAccount] = useActivatePayoutAccountMutation();
  const [rejectAccount] = useRejectPayoutAccountMutation();
  const { userId, holderName: name } = account;

  async function submitActivation(processorReference: string) {
    const result = await activateAccount({
      userId,
      payoutAccountActivation: { processorReference },
    });
    if (!result.error) showSuccess(t('activate.done', { name }));
    return result;
  }

  async function submitRejection(reason: string) {
    const result = await rejectAccount({ userId, payoutAccountRejection: { reason } });
    if (!result.error) showSuccess(t('reject.done', { name }));
    return result;
  }

  return (
    <Card className="gap-3" accessibilityLabel={name}>
      <AccountHolder
        account={account}
        detail={joinDetails(
          account.displayName !== name && account.displayName,
          formatRelativeTime(account.requestedAt),
        )}
      />
      <View className="flex-row gap-2">
        <Button
          label={t('reject.open')}
          variant="danger"
          size="small"
          className="flex-1"
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('reject')}
        />
        <Button
          label={t('activate.open')}
          size="small"
          className="flex-1"
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('activate')}
        />
      </View>
      <MessageSheet
        isOpen={openSheet === 'activate'}
        onClose={() => setOpenSheet(null)}
        title={t('activate.title')}
        message={t('activate.message', { name })}
        field={{
          label: t('activate.reference'),
          hint: t('activate.hint'),
          multiline: false,
          maxLength: 100,
          autoCapitalize: 'none',
          autoCorrect: false,
        }}
        confirmLabel={t('activate.submit')}
        onSubmit={submitActivation}
      />
      <MessageSheet
        isOpen={openSheet === 'reject'}
        onClose={() => setOpenSheet(null)}
        title={t('reject.title')}
        message={t('reject.message', { name })}
        field={{ label: t('reject.reason'), maxLength: 300 }}
        confirmLabel={t('reject.submit')}
        isDestructive
        onSubmit={submitRejection}
      />
    </Card>
  );
}

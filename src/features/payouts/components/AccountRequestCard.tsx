import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PayoutQueueItem } from '@/shared/api/generated';
import { Button, Card, showSuccess } from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';
import { useIsOnline } from '@/state';

import { useActivatePayoutAccountMutation, useRejectPayoutAccountMutation } from '../api';
import { AccountHolder } from './AccountHolder';
import { TextPromptSheet } from './TextPromptSheet';

export function AccountRequestCard({ account }: { account: PayoutQueueItem }) {
  const { t } = useTranslation('payouts');
  const { formatRelativeTime } = useFormatters();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'activate' | 'reject' | null>(null);
  const [activateAccount] = useActivatePayoutAccountMutation();
  const [rejectAccount] = useRejectPayoutAccountMutation();
  const { userId, holderName: name } = account;

  async function submitActivation(processorReference: string): Promise<void> {
    await activateAccount({ userId, payoutAccountActivation: { processorReference } }).unwrap();
    showSuccess(t('activate.done', { name }));
  }

  async function submitRejection(reason: string): Promise<void> {
    await rejectAccount({ userId, payoutAccountRejection: { reason } }).unwrap();
    showSuccess(t('reject.done', { name }));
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
      <TextPromptSheet
        isOpen={openSheet === 'activate'}
        onClose={() => setOpenSheet(null)}
        title={t('activate.title')}
        message={t('activate.message', { name })}
        fieldName="processorReference"
        field={{
          label: t('activate.reference'),
          hint: t('activate.hint'),
          maxLength: 100,
          autoCapitalize: 'none',
          autoCorrect: false,
        }}
        submitLabel={t('activate.submit')}
        onSubmit={submitActivation}
      />
      <TextPromptSheet
        isOpen={openSheet === 'reject'}
        onClose={() => setOpenSheet(null)}
        title={t('reject.title')}
        message={t('reject.message', { name })}
        fieldName="reason"
        field={{ label: t('reject.reason'), maxLength: 300 }}
        submitLabel={t('reject.submit')}
        isDestructive
        onSubmit={submitRejection}
      />
    </Card>
  );
}

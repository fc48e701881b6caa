import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageSheet } from '@/features/venues';
import { useGetMeQuery, type PayoutAccountSummary } from '@/shared/api/generated';
import { Button, Card, EmptyState, ListRow, Notice, showSuccess, Text } from '@/shared/components';
import { useIsOnline } from '@/state';

import { useRequestPayoutAccountMutation } from '../api';
import { AccountStatusBadge } from './AccountStatusBadge';

interface AccountCardProps {
  account: PayoutAccountSummary | null;
  hasBalance: boolean;
}

export function AccountCard({ account, hasBalance }: AccountCardProps) {
  const { t } = useTranslation('payouts');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isEmailUnverified = useGetMeQuery().data?.isEmailVerified === false;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [requestAccount] = useRequestPayoutAccountMutation();

  const action = {
    isDisabled: !isOnline,
    ...(isEmailUnverified
      ? { label: t('request.verifyEmail'), onPress: () => navigation.navigate('VerifyEmail') }
      : {
          label: t(account ? 'request.again' : 'request.open'),
          onPress: () => setIsSheetOpen(true),
        }),
  };

  async function submitRequest(holderName: string) {
    const result = await requestAccount({ payoutAccountRequest: { holderName } });
    if (!result.error) showSuccess(t('request.sent'));
    return result;
  }

  return (
    <>
      {account === null ? (
        <EmptyState
          icon="wallet-outline"
          title={t(hasBalance ? 'intro.balanceTitle' : 'intro.title')}
          message={t(hasBalance ? 'intro.balanceMessage' : 'intro.message')}
          action={action}
        />
      ) : (
        <Card className="gap-2 pt-3">
          <ListRow
            icon="wallet-outline"
            title={account.holderName}
            subtitle={t('request.holderName')}
            trailing={<AccountStatusBadge status={account.status} />}
          />
          {account.status === 'rejected' ? (
            <>
              <Notice
                tone="error"
                message={t('rejectionReason', { reason: account.rejectionReason })}
              />
              <Button {...action} />
            </>
          ) : (
            <Text variant="small" color="secondary">
              {t(`statusDetail.${account.status}`)}
            </Text>
          )}
        </Card>
      )}
      <MessageSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('request.title')}
        message={t('request.message')}
        field={{
          label: t('request.holderName'),
          hint: t('request.hint'),
          multiline: false,
          maxLength: 100,
          autoCapitalize: 'words',
          autoComplete: 'name',
        }}
        confirmLabel={t('request.submit')}
        onSubmit={submitRequest}
      />
    </>
  );
}

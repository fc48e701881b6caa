import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/features/auth';
import { useGetMeQuery } from '@/shared/api/generated';
import {
  Card,
  ConfirmSheet,
  Header,
  ListRow,
  QueryBoundary,
  Screen,
  SkeletonCards,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';

import { DeleteAccountSheet } from '../components/DeleteAccountSheet';
import { OperatorLinks } from '../components/OperatorLinks';
import { SignInDetails } from '../components/SignInDetails';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation(['profile', 'safety']);
  const meQuery = useGetMeQuery();
  const signOut = useSignOut();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen header={<Header title={t('account.title')} />}>
      <QueryBoundary query={meQuery} skeleton={<SkeletonCards count={1} />}>
        {(me) => <SignInDetails me={me} />}
      </QueryBoundary>
      <Card padding="rows">
        <ListRow
          icon="ban-outline"
          title={t('safety:blocked.title')}
          onPress={() => navigation.navigate('BlockedPlayers')}
        />
      </Card>
      <OperatorLinks />
      <Card padding="rows">
        <ListRow
          icon="log-out-outline"
          title={t('signOut.action')}
          hasChevron={false}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="trash-outline"
          title={t('delete.action')}
          hasChevron={false}
          isDestructive
          onPress={() => setOpenSheet('delete')}
        />
      </Card>
      <ConfirmSheet
        isOpen={openSheet === 'signOut'}
        onClose={closeSheet}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        onConfirm={signOut}
      />
      <DeleteAccountSheet isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </Screen>
  );
}

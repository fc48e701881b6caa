import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PlayerRecord } from '@/features/players';
import { useRefetchOnScreenFocus } from '@/shared/api';
import { useGetMeQuery } from '@/shared/api/generated';
import {
  IconButton,
  LargeHeader,
  QueryBoundary,
  Screen,
  SkeletonCards,
  StaleDataNotice,
} from '@/shared/components';
import { useIsOnline } from '@/state';

import { ProfileMenu } from '../components/ProfileMenu';
import { ProfileSummary } from '../components/ProfileSummary';

export function ProfileScreen() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const meQuery = useGetMeQuery();
  useRefetchOnScreenFocus(meQuery.refetch);

  const editButton = (
    <IconButton
      icon="create-outline"
      color="lime"
      label={t('edit.title')}
      onPress={() => navigation.navigate('EditProfile')}
    />
  );

  return (
    <Screen
      header={<LargeHeader title={t('title')} trailing={editButton} />}
      onRefresh={meQuery.refetch}
    >
      <StaleDataNotice query={meQuery} isOnline={isOnline} />
      <QueryBoundary
        query={meQuery}
        skeleton={<SkeletonCards count={1} />}
        errorTitle={t('loadFailed')}
      >
        {(me) => (
          <>
            <ProfileSummary me={me} />
            <PlayerRecord userId={me.id} />
          </>
        )}
      </QueryBoundary>
      <ProfileMenu />
    </Screen>
  );
}

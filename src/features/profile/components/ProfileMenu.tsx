import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ManageVenuesRow } from '@/features/manager';
import { PayoutAccountRow } from '@/features/payouts';
import { useGetMeQuery } from '@/shared/api/generated';
import { Card, ListRow } from '@/shared/components';
import { languageNames, type Language } from '@/shared/i18n';

export function ProfileMenu() {
  const { t, i18n } = useTranslation(['profile', 'notifications']);
  const navigation = useNavigation();
  const role = useGetMeQuery().data?.role;
  return (
    <>
      <Card padding="rows">
        <ManageVenuesRow />
        {role === 'moderator' && (
          <ListRow
            icon="shield-checkmark-outline"
            title={t('menu.moderation')}
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
        <ListRow
          icon="heart-outline"
          title={t('menu.followedVenues')}
          onPress={() => navigation.navigate('FollowedVenues')}
        />
        <ListRow
          icon="receipt-outline"
          title={t('menu.payments')}
          onPress={() => navigation.navigate('Payments')}
        />
        <PayoutAccountRow />
      </Card>
      <Card padding="rows">
        <ListRow
          icon="notifications-outline"
          title={t('notifications:title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="language-outline"
          title={t('language.title')}
          value={languageNames[i18n.language as Language]}
          onPress={() => navigation.navigate('Language')}
        />
        <ListRow
          icon="settings-outline"
          title={t('account.title')}
          onPress={() => navigation.navigate('Account')}
        />
      </Card>
    </>
  );
}

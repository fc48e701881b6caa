import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitFooter, useSignOut } from '@/features/auth';
import { useGetMeQuery, type Me } from '@/shared/api/generated';
import { LargeHeader, QueryPlaceholder, Screen, Text, TextButton } from '@/shared/components';

import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

function ProfileSetupHeader() {
  const { t } = useTranslation('profile');
  return (
    <View className="pb-1 pt-2">
      <LargeHeader
        title={t('setup.title')}
        subtitle={
          <Text variant="small" color="secondary">
            {t('setup.subtitle')}
          </Text>
        }
      />
    </View>
  );
}

function ProfileSetupForm({ me }: { me: Me }) {
  const { t } = useTranslation('profile');
  const signOut = useSignOut();
  const { control, submitForm } = useProfileForm(me);
  return (
    <Screen
      header={<ProfileSetupHeader />}
      footer={<SubmitFooter label={t('setup.submit')} onPress={submitForm} />}
    >
      <ProfileFields control={control} />
      <View className="mt-auto items-center gap-1 pt-4">
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {t('setup.signedInAs', { email: me.email })}
        </Text>
        <TextButton label={t('setup.switchAccount')} onPress={signOut} />
      </View>
    </Screen>
  );
}

export function ProfileSetupScreen() {
  const meQuery = useGetMeQuery();
  if (meQuery.data) return <ProfileSetupForm me={meQuery.data} />;
  return (
    <Screen header={<ProfileSetupHeader />}>
      <QueryPlaceholder query={meQuery} />
    </Screen>
  );
}

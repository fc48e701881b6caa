import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SubmitFooter } from '@/features/auth';
import { useGetMeQuery, type Me } from '@/shared/api/generated';
import {
  DiscardChangesGuard,
  Header,
  QueryPlaceholder,
  Screen,
  showSuccess,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';

import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

function EditProfileHeader() {
  const { t } = useTranslation('profile');
  return <Header title={t('edit.title')} leading="close" />;
}

function EditProfileForm({ me }: { me: Me }) {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation<ScreenProps<'EditProfile'>['navigation']>();
  const { control, submitForm, hasChanges } = useProfileForm(me, () => {
    showSuccess(t('edit.saved'));
    navigation.popTo('Tabs', { screen: 'Profile' });
  });
  return (
    <Screen
      header={<EditProfileHeader />}
      footer={<SubmitFooter label={t('common:actions.save')} onPress={submitForm} />}
    >
      <ProfileFields control={control} />
      <DiscardChangesGuard hasChanges={hasChanges} />
    </Screen>
  );
}

export function EditProfileScreen() {
  const meQuery = useGetMeQuery();
  if (meQuery.data) return <EditProfileForm me={meQuery.data} />;
  return (
    <Screen header={<EditProfileHeader />}>
      <QueryPlaceholder query={meQuery} />
    </Screen>
  );
}

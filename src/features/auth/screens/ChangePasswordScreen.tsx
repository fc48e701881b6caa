import { useTranslation } from 'react-i18next';

import { useChangePasswordMutation } from '@/shared/api/generated';
import { showSuccess } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';

import { PasswordField } from '../components/CredentialFields';
import { CredentialFormScreen } from '../components/CredentialFormScreen';
import { useRequiredFieldsForm } from '../hooks/useRequiredFieldsForm';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['auth', 'common']);
  const [changePassword] = useChangePasswordMutation();
  const form = useRequiredFieldsForm(
    { currentPassword: '', newPassword: '' },
    async (passwordChange) => {
      await changePassword({ passwordChange }).unwrap();
      showSuccess(t('changePassword.done'));
      navigation.goBack();
    },
  );
  return (
    <CredentialFormScreen
      form={form}
      icon="key-outline"
      title={t('changePassword.title')}
      message={t('changePassword.message')}
      submitLabel={t('common:actions.save')}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('fields.currentPassword')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        isNew
        onSubmitEditing={form.submitForm}
      />
    </CredentialFormScreen>
  );
}

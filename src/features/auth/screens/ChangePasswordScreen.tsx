import { useTranslation } from 'react-i18next';

import { useChangePasswordMutation } from '@/shared/api/generated';
import { Header, Screen, showSuccess } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';

import { PasswordField } from '../components/CredentialFields';
import { FormIntro } from '../components/FormIntro';
import { SubmitFooter } from '../components/SubmitFooter';
import { useRequiredFieldsForm } from '../hooks/useRequiredFieldsForm';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['auth', 'common']);
  const [changePassword] = useChangePasswordMutation();
  const { form, control, submit, isSubmitting } = useRequiredFieldsForm(
    { currentPassword: '', newPassword: '' },
    async (passwordChange) => {
      await changePassword({ passwordChange }).unwrap();
      showSuccess(t('changePassword.done'));
      navigation.goBack();
    },
  );
  return (
    <Screen
      header={<Header />}
      footer={
        <SubmitFooter label={t('common:actions.save')} isLoading={isSubmitting} onPress={submit} />
      }
    >
      <FormIntro
        icon="key-outline"
        title={t('changePassword.title')}
        message={t('changePassword.message')}
      />
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('fields.currentPassword')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('fields.newPassword')}
        isNew
        onSubmitEditing={submit}
      />
    </Screen>
  );
}

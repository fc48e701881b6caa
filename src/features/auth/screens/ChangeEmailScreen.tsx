import { useTranslation } from 'react-i18next';

import { useChangeEmailMutation } from '@/shared/api/generated';
import { showSuccess } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';

import { EmailField, PasswordField } from '../components/CredentialFields';
import { CredentialFormScreen } from '../components/CredentialFormScreen';
import { useRequiredFieldsForm } from '../hooks/useRequiredFieldsForm';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>) {
  const { t } = useTranslation(['auth', 'common']);
  const [changeEmail] = useChangeEmailMutation();
  const form = useRequiredFieldsForm({ email: '', password: '' }, async (emailChange) => {
    await changeEmail({ emailChange }).unwrap();
    showSuccess(t('changeEmail.done'));
    navigation.goBack();
  });
  return (
    <CredentialFormScreen
      form={form}
      icon="mail-outline"
      title={t('changeEmail.title')}
      message={t('changeEmail.message')}
      submitLabel={t('common:actions.save')}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('fields.newEmail')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" onSubmitEditing={form.submitForm} />
    </CredentialFormScreen>
  );
}

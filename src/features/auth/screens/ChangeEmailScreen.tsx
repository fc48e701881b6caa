import { useTranslation } from 'react-i18next';

import { useChangeEmailMutation } from '@/shared/api/generated';
import { Header, Screen, showSuccess } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';

import { EmailField, PasswordField } from '../components/CredentialFields';
import { FormIntro } from '../components/FormIntro';
import { SubmitFooter } from '../components/SubmitFooter';
import { useRequiredFieldsForm } from '../hooks/useRequiredFieldsForm';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>) {
  const { t } = useTranslation(['auth', 'common']);
  const [changeEmail] = useChangeEmailMutation();
  const { form, control, submit, isSubmitting } = useRequiredFieldsForm(
    { email: '', password: '' },
    async (emailChange) => {
      await changeEmail({ emailChange }).unwrap();
      showSuccess(t('changeEmail.done'));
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
        icon="mail-outline"
        title={t('changeEmail.title')}
        message={t('changeEmail.message')}
      />
      <EmailField
        control={control}
        name="email"
        label={t('fields.newEmail')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={control} name="password" onSubmitEditing={submit} />
    </Screen>
  );
}

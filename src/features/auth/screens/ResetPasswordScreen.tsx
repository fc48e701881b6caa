import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useResetPasswordMutation, useSendPasswordResetCodeMutation } from '@/shared/api/generated';
import { Header, Screen, showSuccess } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';

import { CodeField, EmailField, PasswordField } from '../components/CredentialFields';
import { FormIntro } from '../components/FormIntro';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { SubmitFooter } from '../components/SubmitFooter';
import { useRequiredFieldsForm } from '../hooks/useRequiredFieldsForm';
import { useStartSession } from '../hooks/useStartSession';

type StepProps = { email: string; sendCode: (email: string) => Promise<void> };

function EmailStep({ email, sendCode }: StepProps) {
  const { t } = useTranslation('auth');
  const { control, submit, isSubmitting } = useRequiredFieldsForm({ email }, (values) =>
    sendCode(values.email),
  );
  return (
    <Screen
      header={<Header />}
      footer={<SubmitFooter label={t('code.send')} isLoading={isSubmitting} onPress={submit} />}
    >
      <FormIntro icon="key-outline" title={t('reset.title')} message={t('reset.message')} />
      <EmailField control={control} name="email" returnKeyType="send" onSubmitEditing={submit} />
    </Screen>
  );
}

function NewPasswordStep({ email, sendCode, onBack }: StepProps & { onBack: () => void }) {
  const { t } = useTranslation('auth');
  const startSession = useStartSession();
  const [resetPassword] = useResetPasswordMutation();
  const { control, submit, isSubmitting } = useRequiredFieldsForm(
    { code: '', password: '' },
    async (values) => {
      startSession(await resetPassword({ passwordReset: { email, ...values } }).unwrap());
      showSuccess(t('changePassword.done'));
    },
  );
  return (
    <Screen
      header={<Header onBack={onBack} />}
      footer={<SubmitFooter label={t('reset.submit')} isLoading={isSubmitting} onPress={submit} />}
    >
      <FormIntro
        icon="mail-open-outline"
        title={t('code.title')}
        message={t('reset.codeMessage', { email })}
      />
      <CodeField control={control} name="code" />
      <PasswordField
        control={control}
        name="password"
        label={t('fields.newPassword')}
        isNew
        onSubmitEditing={submit}
      />
      <ResendCodeButton sendCode={() => sendCode(email)} />
    </Screen>
  );
}

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const [sendPasswordResetCode] = useSendPasswordResetCodeMutation();
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(recipient: string) {
    await sendPasswordResetCode({ emailRequest: { email: recipient } }).unwrap();
    setEmail(recipient.trim());
    setIsCodeSent(true);
  }

  if (!isCodeSent) return <EmailStep email={email} sendCode={sendCode} />;
  return <NewPasswordStep email={email} sendCode={sendCode} onBack={() => setIsCodeSent(false)} />;
}

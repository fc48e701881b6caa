import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useResetPasswordMutation, useSendPasswordResetCodeMutation } from '@/shared/api/generated';
import { showSuccess } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';

import { CodeField, EmailField, PasswordField } from '../components/CredentialFields';
import { CredentialFormScreen } from '../components/CredentialFormScreen';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { useRequiredFieldsForm } from '../hooks/useRequiredFieldsForm';
import { useStartSession } from '../hooks/useStartSession';

type StepProps = { email: string; sendCode: (email: string) => Promise<void> };

function EmailStep({ email, sendCode }: StepProps) {
  const { t } = useTranslation('auth');
  const form = useRequiredFieldsForm({ email }, (values) => sendCode(values.email));
  return (
    <CredentialFormScreen
      form={form}
      icon="key-outline"
      title={t('reset.title')}
      message={t('reset.message')}
      submitLabel={t('code.send')}
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
    </CredentialFormScreen>
  );
}

function NewPasswordStep({ email, sendCode, onBack }: StepProps & { onBack: () => void }) {
  const { t } = useTranslation('auth');
  const startSession = useStartSession();
  const [resetPassword] = useResetPasswordMutation();
  const form = useRequiredFieldsForm({ code: '', password: '' }, async (values) => {
    startSession(await resetPassword({ passwordReset: { email, ...values } }).unwrap());
    showSuccess(t('changePassword.done'));
  });
  return (
    <CredentialFormScreen
      form={form}
      icon="mail-open-outline"
      title={t('code.title')}
      message={t('reset.codeMessage', { email })}
      submitLabel={t('reset.submit')}
      onBack={onBack}
    >
      <CodeField control={form.control} name="code" />
      <PasswordField
        control={form.control}
        name="password"
        label={t('fields.newPassword')}
        isNew
        onSubmitEditing={form.submitForm}
      />
      <ResendCodeButton sendCode={() => sendCode(email)} />
    </CredentialFormScreen>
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

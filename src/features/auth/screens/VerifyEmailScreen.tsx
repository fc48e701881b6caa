import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useGetMeQuery,
  useSendEmailVerificationCodeMutation,
  useVerifyEmailMutation,
} from '@/shared/api/generated';
import {
  Header,
  QueryBoundary,
  Screen,
  showError,
  showSuccess,
  TextButton,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';

import { CodeField } from '../components/CredentialFields';
import { FormIntro } from '../components/FormIntro';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { SubmitFooter } from '../components/SubmitFooter';
import { useRequiredFieldsForm } from '../hooks/useRequiredFieldsForm';

export function VerifyEmailScreen({ navigation }: ScreenProps<'VerifyEmail'>) {
  const { t } = useTranslation('auth');
  const meQuery = useGetMeQuery();
  const [sendEmailVerificationCode] = useSendEmailVerificationCodeMutation();
  const [verifyEmail] = useVerifyEmailMutation();
  const [codeRecipient, setCodeRecipient] = useState<string>();
  const isCodeSent = codeRecipient !== undefined && codeRecipient === meQuery.data?.email;
  const form = useRequiredFieldsForm({ code: '' }, async (emailVerification) => {
    await verifyEmail({ emailVerification }).unwrap();
    showSuccess(t('verify.done'));
    navigation.goBack();
  });

  async function sendCode() {
    await sendEmailVerificationCode().unwrap();
    setCodeRecipient(meQuery.data?.email);
  }

  const footer = isCodeSent ? (
    <SubmitFooter
      label={t('verify.submit')}
      isLoading={form.isSubmitting}
      onPress={form.submitForm}
    />
  ) : (
    <SubmitFooter label={t('code.send')} onPress={() => sendCode().catch(showError)} />
  );

  return (
    <Screen header={<Header />} footer={meQuery.data && footer}>
      <QueryBoundary query={meQuery}>
        {({ email, hasPassword }) =>
          isCodeSent ? (
            <>
              <FormIntro
                icon="mail-open-outline"
                title={t('code.title')}
                message={t('verify.codeMessage', { email })}
              />
              <CodeField control={form.control} name="code" onSubmitEditing={form.submitForm} />
              <ResendCodeButton sendCode={sendCode} />
            </>
          ) : (
            <>
              <FormIntro
                icon="shield-checkmark-outline"
                title={t('verify.title')}
                message={t('verify.message', { email })}
              />
              {hasPassword && (
                <TextButton
                  label={t('verify.changeEmail')}
                  className="self-start"
                  onPress={() => navigation.navigate('ChangeEmail')}
                />
              )}
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

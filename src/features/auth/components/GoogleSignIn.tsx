import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import { hasErrorCode } from '@/shared/api';
import { useGetServerConfigQuery, useSignInWithGoogleMutation } from '@/shared/api/generated';
import { Button, Sheet, showError, showErrorMessage, Text } from '@/shared/components';
import { useIsOnline } from '@/state';

import { useRequiredFieldsForm } from '../hooks/useRequiredFieldsForm';
import { useStartSession } from '../hooks/useStartSession';
import { PasswordField } from './CredentialFields';

type PendingLink = { idToken: string; email: string };

function LinkAccountForm({ idToken, email }: PendingLink) {
  const { t } = useTranslation('auth');
  const startSession = useStartSession();
  const [signInWithGoogle] = useSignInWithGoogleMutation();
  const form = useRequiredFieldsForm({ password: '' }, (values) =>
    signInWithGoogle({ googleCredentials: { idToken, ...values } })
      .unwrap()
      .then(startSession),
  );
  return (
    <>
      <Text color="secondary">{t('google.linkMessage', { email })}</Text>
      <PasswordField control={form.control} name="password" onSubmitEditing={form.submitForm} />
      <Button label={t('google.link')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}

/** Shown only when both this platform and the server have a Google client id. */
export function GoogleSignIn() {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const { googleSignIn } = useAdapters();
  const { data: config } = useGetServerConfigQuery();
  const startSession = useStartSession();
  const [signInWithGoogle] = useSignInWithGoogleMutation();
  const [pendingLink, setPendingLink] = useState<PendingLink | null>(null);

  async function exchangeIdToken(idToken: string | null) {
    if (idToken === null) return;
    const { data, error } = await signInWithGoogle({ googleCredentials: { idToken } });
    if (data) startSession(data);
    else if (hasErrorCode(error, 'password_required')) {
      setPendingLink({ idToken, email: String(error.params?.email) });
    } else showError(error);
  }

  function continueWithGoogle() {
    return googleSignIn
      .requestIdToken()
      .then(exchangeIdToken, () => showErrorMessage(t('errors.google_unavailable')));
  }

  if (!googleSignIn.isAvailable || config?.isGoogleSignInEnabled === false) return null;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="caption" color="secondary">
          {t('google.or')}
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      <Button
        label={t('google.continue')}
        icon="logo-google"
        variant="secondary"
        isDisabled={!isOnline}
        onPress={continueWithGoogle}
      />
      <Sheet
        isOpen={pendingLink !== null}
        onClose={() => setPendingLink(null)}
        title={t('google.linkTitle')}
      >
        {pendingLink && <LinkAccountForm {...pendingLink} />}
      </Sheet>
    </>
  );
}

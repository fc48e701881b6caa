import { useTranslation } from 'react-i18next';
import { useState } from 'react';

import { showError, showSuccess, TextButton } from '@/shared/components';

export function ResendCodeButton({ sendCode }: { sendCode: () => Promise<unknown> }) {
  const { t } = useTranslation('auth');
  const [isSending, setIsSending] = useState(false);

  function resendCode() {
    setIsSending(true);
    sendCode()
      .then(() => showSuccess(t('code.resent')), showError)
      .finally(() => setIsSending(false));
  }

  return (
    <TextButton
      label={t('code.resend')}
      isDisabled={isSending}
      onPress={resendCode}
      className="self-start"
    />
  );
}

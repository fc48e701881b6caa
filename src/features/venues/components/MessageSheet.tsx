import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/shared/api';
import {
  ConfirmSheet,
  showError,
  TextField,
  type ConfirmSheetProps,
  type TextFieldProps,
} from '@/shared/components';
import { translateFieldErrors } from '@/shared/i18n';
import { useIsOnline } from '@/state';

const MAX_MESSAGE_LENGTH = 500;

type MessageSheetProps = Omit<ConfirmSheetProps, 'onConfirm' | 'children'> & {
  field: Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>;
  /** Sends the text. The sheet closes unless the result has an `error`. */
  onSubmit: (text: string) => Promise<{ error?: unknown }>;
  /** Shown above the field. */
  children?: ReactNode;
};

/** A sheet with one text field, which the server validates. Closing it keeps the text. */
export function MessageSheet({ field, onSubmit, children, ...sheetProps }: MessageSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const [fieldError, setFieldError] = useState<string>();

  async function submitText() {
    const { error } = await onSubmit(text.trim());
    const [message] = Object.values(translateFieldErrors(error));
    setFieldError(message);
    if (error && !message) showError(error);
    if (error && !(isApiError(error) && error.status === 409)) return;
    setText('');
    sheetProps.onClose();
  }

  return (
    <ConfirmSheet {...sheetProps} isConfirmDisabled={!isOnline} onConfirm={submitText}>
      {children}
      <TextField
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
        hint={isOnline ? undefined : t('offline.actionDisabled')}
        {...field}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setFieldError(undefined);
        }}
        error={fieldError}
      />
    </ConfirmSheet>
  );
}

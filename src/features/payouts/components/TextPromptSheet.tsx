import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormTextField,
  Sheet,
  showSubmitError,
  Text,
  type TextFieldProps,
} from '@/shared/components';

interface TextPromptSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  /** The field's name in the request body, under which the server reports its errors. */
  fieldName: string;
  field: Pick<
    TextFieldProps,
    'label' | 'hint' | 'maxLength' | 'autoCapitalize' | 'autoComplete' | 'autoCorrect'
  >;
  submitLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when the promise resolves, and shows the error when it rejects. */
  onSubmit: (value: string) => Promise<unknown>;
}

export function TextPromptSheet({
  isOpen,
  onClose,
  title,
  message,
  fieldName,
  field,
  submitLabel,
  isDestructive,
  onSubmit,
}: TextPromptSheetProps) {
  const { t } = useTranslation();
  const form = useForm<Record<string, string>>({ defaultValues: { [fieldName]: '' } });

  const submitForm = form.handleSubmit(async (values) => {
    const value = values[fieldName]?.trim();
    if (!value) return form.setError(fieldName, { message: t('errors.missing') });
    await onSubmit(value).then(onClose, (error) => showSubmitError(error, form));
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <Text color="secondary">{message}</Text>
      <FormTextField
        control={form.control}
        name={fieldName}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
        {...field}
      />
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        className="mt-2"
        onPress={submitForm}
      />
    </Sheet>
  );
}

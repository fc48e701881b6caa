import { useForm, type DefaultValues, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showSubmitError } from '@/shared/components';

/**
 * A form of required text fields. Every other rule is the server's: when `onSubmit` rejects, the
 * error appears under the field that it names.
 */
export function useRequiredFieldsForm<Values extends Record<string, string>>(
  defaultValues: Values,
  onSubmit: (values: Values) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const form = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: (values) => {
      const emptyNames = Object.keys(values).filter((name) => values[name] === '');
      if (emptyNames.length === 0) return { values, errors: {} };
      const error = { type: 'required', message: t('errors.missing') };
      const errors = Object.fromEntries(emptyNames.map((name) => [name, error]));
      return { values: {}, errors: errors as FieldErrors<Values> };
    },
  });
  const { isSubmitting } = form.formState;

  async function submitForm() {
    if (isSubmitting) return;
    await form.handleSubmit((values) =>
      onSubmit(values).catch((error: unknown) => showSubmitError(error, form)),
    )();
  }

  return { ...form, submitForm, isSubmitting };
}

import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { translateFieldErrors } from '@/shared/i18n';

import { showError } from '../feedback/flashMessages';

/** Put each of the server's `fieldErrors` under its field in `form`, or flash `error` if none matches. */
export function showSubmitError<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): void {
  const values = form.getValues();
  const fieldErrors = Object.entries(translateFieldErrors(error)).filter(
    ([fieldName]) => fieldName in values,
  );
  for (const [fieldName, message] of fieldErrors) {
    form.setError(fieldName as FieldPath<Values>, { type: 'server', message });
  }
  if (fieldErrors.length === 0) showError(error);
}

import { z } from 'zod';

import { i18n } from './i18n';
import { namespaces } from './resources';

const codedErrorSchema = z.object({
  code: z.string(),
  params: z.record(z.string(), z.unknown()).nullish(),
});

const fieldErrorsSchema = z.object({
  fieldErrors: z.record(z.string(), z.unknown()),
});

function translateCode(error: unknown, defaultValue: string): string {
  const { data } = codedErrorSchema.safeParse(error);
  if (!data) return defaultValue;
  // The server reports an empty required text as one below its minimum length.
  if (data.code === 'string_too_short' && data.params?.min_length === 1) {
    return i18n.t('errors.missing');
  }
  const count = data.params?.count;
  return i18n.t(`errors.${data.code}`, {
    ns: namespaces,
    defaultValue,
    replace: data.params ?? {},
    count: typeof count === 'number' ? count : undefined,
  });
}

/**
 * Return the user's text for an API error `{code, params}`: `errors.<code>` from
 * the first namespace that has it, else a generic text. `message` is never shown.
 */
export function translateError(error: unknown): string {
  return translateCode(error, i18n.t('errors.unknown'));
}

/** Return the user's text for each entry of `error.fieldErrors`, by field name. */
export function translateFieldErrors(error: unknown): Record<string, string> {
  const fieldErrors = fieldErrorsSchema.safeParse(error).data?.fieldErrors ?? {};
  return Object.fromEntries(
    Object.entries(fieldErrors).map(([fieldName, fieldError]) => [
      fieldName,
      translateCode(fieldError, i18n.t('errors.invalid_field')),
    ]),
  );
}

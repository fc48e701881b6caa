import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { showError, showErrorMessage } from '@/shared/components';
import { getLocalDate, useFormatters } from '@/shared/format';
import { translateError } from '@/shared/i18n';

import { organizeApi } from '../api';
import { resolveDraft, type Draft, type FormSetup } from './draft';
import {
  findInputErrors,
  findServerErrors,
  getRefusalDate,
  type FieldMessages,
} from './formErrors';
import type { FormValues } from './formValues';

/** Rejects with the API's error. */
export type SaveDraft = (draft: Draft, initialDraft: Draft) => Promise<void>;

export type GameFormState = ReturnType<typeof useGameForm>;

export function useGameForm(currentSetup: FormSetup, saveDraft: SaveDraft) {
  const { formatShortDate } = useFormatters();
  // A refetch must not move the baseline from which the changes are taken.
  const [initialValues] = useState(currentSetup.initialValues);
  const setup = { ...currentSetup, initialValues };
  const { control, setValue, setError, clearErrors } = useForm({ defaultValues: initialValues });
  const { errors, isDirty } = useFormState({ control });
  const values = useWatch({ control }) as FormValues;

  const { venueId } = values;
  const optionsQuery = organizeApi.useGetTimeslotOptionsQuery(venueId ? { venueId } : skipToken);
  const options = optionsQuery.currentData;
  const draft = resolveDraft(values, setup, options);

  function setValues(changes: Partial<FormValues>): void {
    clearErrors();
    for (const name of Object.keys(changes) as (keyof FormValues)[]) {
      setValue(name, changes[name] ?? null, { shouldDirty: true });
    }
  }

  function showFieldErrors(messages: FieldMessages): void {
    for (const [field, message] of messages) setError(field, { message });
    // The field may be out of view.
    showErrorMessage(messages.map(([, message]) => message).join(' '));
  }

  function showRefusal(error: unknown): void {
    const date = getRefusalDate(error);
    const messages = findServerErrors(error);
    if (date) showErrorMessage(`${formatShortDate(date)}: ${translateError(error)}`);
    else if (messages.length > 0) showFieldErrors(messages);
    else showError(error);
  }

  async function submitForm(): Promise<void> {
    clearErrors();
    const inputErrors = findInputErrors(draft);
    if (inputErrors.length > 0) return showFieldErrors(inputErrors);
    await saveDraft(draft, resolveDraft(initialValues, setup, options)).catch(showRefusal);
  }

  return {
    setup,
    draft,
    errors,
    options,
    optionsQuery,
    today: getLocalDate(options?.localNow ?? new Date()),
    hasChanges: isDirty,
    setValues,
    submitForm,
  };
}

import { isApiError } from '@/shared/api';
import { i18n, translateFieldErrors } from '@/shared/i18n';

import type { Draft } from './draft';
import type { FormValues } from './formValues';

export type FieldMessages = [field: keyof FormValues, message: string][];

const FIELDS_BY_API_NAME: Record<string, keyof FormValues> = {
  start: 'startTime',
  end: 'endTime',
  firstDate: 'date',
  lastDate: 'lastDate',
  weekdays: 'weekdays',
  capacity: 'playerCount',
  priceMinor: 'price',
  currency: 'price',
  title: 'title',
  notes: 'notes',
  minPlayers: 'minPlayers',
  minPlayersLeadMinutes: 'minPlayersLeadMinutes',
};

/** Return what keeps the draft from becoming a request. The server checks every rule. */
export function findInputErrors(draft: Draft): FieldMessages {
  const errors: FieldMessages = [];
  if (draft.venueId === null) errors.push(['venueId', i18n.t('organize:form.venueMissing')]);
  if (draft.isRepeating && draft.weekdays.length === 0) {
    errors.push(['weekdays', i18n.t('organize:form.weekdaysMissing')]);
  }
  if (draft.priceMinor === null) {
    const count = draft.currencyFields?.currencyDecimals ?? 0;
    const key = count === 0 ? 'priceNotWhole' : 'priceUnreadable';
    errors.push(['price', i18n.t(`organize:form.${key}`, { decimals: count })]);
  }
  return errors;
}

export function findServerErrors(error: unknown): FieldMessages {
  return Object.entries(translateFieldErrors(error)).flatMap(([apiName, message]) => {
    const field = FIELDS_BY_API_NAME[apiName];
    if (field === undefined) return [];
    // The schema's limit is in minor units, which mean nothing to the user.
    const isPriceLimit =
      field === 'price' && isApiError(error) && error.code === 'validation_failed';
    return [[field, isPriceLimit ? i18n.t('organize:form.priceTooHigh') : message] as const];
  });
}

/** Return the date of the game that refused a change to its series. */
export function getRefusalDate(error: unknown): string | undefined {
  const date = isApiError(error) ? error.params?.date : undefined;
  return typeof date === 'string' ? date : undefined;
}

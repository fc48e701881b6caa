import type { PriceRefusal, TimeslotOptions } from '@/shared/api/generated';
import { parseMoneyInput, type CurrencyFields } from '@/shared/format';

import type { FormValues } from './formValues';
import { getDurationMinutes, getIsoWeekday, getLocalRange } from './wallClock';

export const MIN_CAPACITY = 2;
export const MAX_CAPACITY = 60;

/** The game or series that the form edits or copies. */
export type FormSource = CurrencyFields & { venueId: string; priceMinor: number | null };

export type FormSetup = {
  mode: 'create' | 'editTimeslot' | 'editSeries';
  initialValues: FormValues;
  source?: FormSource;
  isPricingLocked?: boolean;
};

/** The form's values with every default resolved. */
export type Draft = Omit<FormValues, 'weekdays' | 'isOrganizerPlaying'> & {
  weekdays: number[];
  isOrganizerPlaying: boolean;
  capacity: number;
  /** Null when `price` cannot be read. */
  priceMinor: number | null;
  /** Undefined until there is a venue. */
  currencyFields: CurrencyFields | undefined;
  /** Why the price is fixed at 0. */
  freeReason: PriceRefusal | 'pricing_locked' | null;
};

function getFreeReason(
  { kind }: FormValues,
  { mode, source, isPricingLocked }: FormSetup,
  options?: TimeslotOptions,
): Draft['freeReason'] {
  // An edit never drops a price silently: the server refuses one that is no longer allowed.
  if (mode !== 'create' && source?.priceMinor) return null;
  return isPricingLocked ? 'pricing_locked' : (options?.priceRefusals[kind] ?? null);
}

function resolveIsOrganizerPlaying(values: FormValues, options?: TimeslotOptions): boolean {
  // A game needs two spots, so a call for one sub counts the organizer.
  if (values.playerCount < MIN_CAPACITY) return true;
  return values.isOrganizerPlaying ?? (values.kind === 'pickup' && !options?.isManager);
}

/** `options` are those of `values.venueId`. */
export function resolveDraft(
  values: FormValues,
  setup: FormSetup,
  options?: TimeslotOptions,
): Draft {
  const { source, isPricingLocked } = setup;
  const currencyFields = isPricingLocked || values.venueId === source?.venueId ? source : options;
  const freeReason = getFreeReason(values, setup, options);
  const isOrganizerPlaying = resolveIsOrganizerPlaying(values, options);
  const extraSpotCount = values.kind === 'sub_needed' && isOrganizerPlaying ? 1 : 0;
  return {
    ...values,
    weekdays: values.weekdays ?? [getIsoWeekday(values.date)],
    isOrganizerPlaying,
    capacity: Math.min(values.playerCount + extraSpotCount, MAX_CAPACITY),
    priceMinor:
      freeReason || !currencyFields
        ? 0
        : parseMoneyInput(values.price, currencyFields.currencyDecimals),
    currencyFields,
    freeReason,
  };
}

function buildSettings(draft: Draft) {
  return {
    venueId: draft.venueId ?? '',
    kind: draft.kind,
    title: draft.title.trim() || null,
    notes: draft.notes.trim() || null,
    capacity: draft.capacity,
    priceMinor: draft.priceMinor ?? 0,
    currency: draft.currencyFields?.currency,
    skillMin: draft.skillMin,
    skillMax: draft.skillMax,
    isOrganizerPlaying: draft.isOrganizerPlaying,
    isLinkOnly: draft.isLinkOnly,
    allowsGuests: draft.allowsGuests,
    minPlayers: draft.minPlayers,
    minPlayersLeadMinutes: draft.minPlayers === null ? null : draft.minPlayersLeadMinutes,
  };
}

export function buildTimeslotRequest(draft: Draft) {
  return { ...buildSettings(draft), ...getLocalRange(draft) };
}

export function buildSeriesRequest(draft: Draft) {
  return {
    ...buildSettings(draft),
    weekdays: draft.weekdays,
    localStartTime: draft.startTime,
    durationMinutes: getDurationMinutes(draft),
    firstDate: draft.date,
    lastDate: draft.lastDate,
  };
}

export function pickChangedFields<Request extends object>(
  previous: Request,
  next: Request,
): Partial<Request> {
  const isChanged = ([name, value]: [string, unknown]) =>
    JSON.stringify(value) !== JSON.stringify(previous[name as keyof Request]);
  return Object.fromEntries(Object.entries(next).filter(isChanged)) as Partial<Request>;
}

export function buildTimeslotUpdate(initialDraft: Draft, draft: Draft) {
  const changes = pickChangedFields(
    buildTimeslotRequest(initialDraft),
    buildTimeslotRequest(draft),
  );
  // Both times go together, and with a new venue, whose zone may differ.
  const isMoved = Boolean(changes.venueId ?? changes.localStart ?? changes.localEnd);
  return isMoved ? { ...changes, ...getLocalRange(draft) } : changes;
}

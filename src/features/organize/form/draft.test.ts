import { buildTimeslotOptions } from '../../../../test/builders/organize';
import { buildAttendee, buildTimeslotDetail } from '../../../../test/builders/timeslot';

import { buildTimeslotRequest, buildTimeslotUpdate, resolveDraft, type FormSetup } from './draft';
import { readTimeslotValues, type FormValues } from './formValues';

const TOKYO_OPTIONS = buildTimeslotOptions({ currency: 'JPY', currencyDecimals: 0 });

function buildUpdate(
  changes: Partial<FormValues>,
  {
    source = buildTimeslotDetail(),
    isPricingLocked = false,
    options = buildTimeslotOptions(),
  } = {},
) {
  const initialValues = readTimeslotValues(source);
  const setup: FormSetup = { mode: 'editTimeslot', initialValues, source, isPricingLocked };
  return buildTimeslotUpdate(
    resolveDraft(initialValues, setup, options),
    resolveDraft({ ...initialValues, ...changes }, setup, options),
  );
}

it('sends only the changed field', () => {
  expect(buildUpdate({ playerCount: 12 })).toEqual({ capacity: 12 });
});

it('ends a game on the next day when its end is before its start', () => {
  expect(buildUpdate({ endTime: '00:30' })).toEqual({
    localStart: '2030-01-15T19:00',
    localEnd: '2030-01-16T00:30',
  });
});

it('keeps the local times and takes the currency at a new venue', () => {
  expect(buildUpdate({ venueId: 'tokyo-id', price: '1500' }, { options: TOKYO_OPTIONS })).toEqual({
    venueId: 'tokyo-id',
    priceMinor: 1500,
    currency: 'JPY',
    localStart: '2030-01-15T19:00',
    localEnd: '2030-01-15T20:30',
  });
});

it('keeps a locked currency at a new venue', () => {
  const source = buildTimeslotDetail({ priceMinor: 650 });

  const update = buildUpdate(
    { venueId: 'tokyo-id' },
    { source, isPricingLocked: true, options: TOKYO_OPTIONS },
  );

  expect(Object.keys(update)).toEqual(['venueId', 'localStart', 'localEnd']);
});

it('keeps the capacity of a call for subs that counts its organizer', () => {
  const attendees = [buildAttendee({ isOrganizer: true })];
  const values = readTimeslotValues(
    buildTimeslotDetail({ kind: 'sub_needed', capacity: 3, attendees }),
  );

  const draft = resolveDraft(values, { mode: 'create', initialValues: values });

  expect([values.playerCount, buildTimeslotRequest(draft).capacity]).toEqual([2, 3]);
});

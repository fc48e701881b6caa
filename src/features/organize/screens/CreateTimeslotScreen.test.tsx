import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TimeslotOptions } from '@/shared/api/generated';
import { renderWithProviders, stubEndpoint, stubEndpointError } from '@test';
import { buildSeriesDetail, buildTimeslotOptions } from '../../../../test/builders/organize';
import { buildTimeslotDetail } from '../../../../test/builders/timeslot';

import { CreateTimeslotScreen } from './CreateTimeslotScreen';

async function renderForm(options: Partial<TimeslotOptions> = {}) {
  stubEndpoint('getTimeslotOptions', buildTimeslotOptions(options));
  stubEndpoint('getVenueSchedule', { items: [], nextCursor: null });
  const request = stubEndpoint('createTimeslot', buildTimeslotDetail());
  const view = renderWithProviders(CreateTimeslotScreen, { params: { venueId: 'venue-id' } });
  await screen.findByText('Haggerston Park');
  return { ...view, request };
}

function pressPublish() {
  fireEvent.press(screen.getByRole('button', { name: /^Publish game/ }));
}

function expectBody(request: jest.Mock, fields: object) {
  return waitFor(() =>
    expect(request).toHaveBeenCalledWith(
      expect.objectContaining({ body: expect.objectContaining(fields) }),
    ),
  );
}

/** The message stands at its field, and is flashed because the field may be out of view. */
function expectFieldError(message: string | RegExp) {
  return waitFor(() => expect(screen.getAllByText(message)).toHaveLength(2));
}

it('publishes a free evening game with the organizer playing, with no input', async () => {
  const { request } = await renderForm();

  pressPublish();

  await expectBody(request, {
    localStart: '2030-01-10T19:00',
    localEnd: '2030-01-10T20:30',
    priceMinor: 0,
    isOrganizerPlaying: true,
  });
});

it('does not count a manager as playing', async () => {
  await renderForm({ isManager: true });

  expect(screen.getByRole('switch', { name: 'I’m playing too' })).not.toBeChecked();
});

it('repeats on the weekday of the date', async () => {
  await renderForm();
  const request = stubEndpoint('createSeries', buildSeriesDetail());

  fireEvent.press(screen.getByRole('switch', { name: 'Repeat every week' }));
  pressPublish();

  await expectBody(request, { weekdays: [4], localStartTime: '19:00', durationMinutes: 90 });
});

it('drops a typed price when the kind must be free', async () => {
  const { request } = await renderForm();

  fireEvent.changeText(screen.getByLabelText('Price each'), '6,50');
  fireEvent.press(screen.getByRole('tab', { name: 'Subs needed' }));
  pressPublish();

  await expectBody(request, { kind: 'sub_needed', priceMinor: 0 });
});

it('explains an ambiguous price and sends nothing', async () => {
  const { request } = await renderForm();

  fireEvent.changeText(screen.getByLabelText('Price each'), '6.505');
  pressPublish();

  await expectFieldError(/up to 2 decimals/);
  expect(request).not.toHaveBeenCalled();
});

it('leads to payouts when the organizer cannot charge', async () => {
  const { priceRefusals } = buildTimeslotOptions();
  const { navigate } = await renderForm({
    priceRefusals: { ...priceRefusals, pickup: 'price_needs_payout_account' },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Set up' }));

  expect(navigate).toHaveBeenCalledWith('PayoutAccount', undefined);
});

it('says that a game at a paid venue is not a reservation', async () => {
  await renderForm({ isVenuePaid: true });

  expect(screen.getByText(/doesn’t reserve the pitch/)).toBeOnTheScreen();
});

it('shows a refusal at its field and keeps what was typed', async () => {
  await renderForm();
  const code = 'start_in_past';
  stubEndpointError('createTimeslot', 422, { code, fieldErrors: { start: { code } } });

  fireEvent.changeText(screen.getByLabelText('Title'), 'Office five');
  pressPublish();

  await expectFieldError('That time has already passed at the venue.');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Office five');
});

it('asks for a venue', async () => {
  renderWithProviders(CreateTimeslotScreen);

  pressPublish();

  await expectFieldError('Every game needs a pitch.');
});

it('disables publishing while offline', async () => {
  const { setIsOnline } = await renderForm();

  setIsOnline(false);

  expect(screen.getByRole('button', { name: 'Publish game' })).toBeDisabled();
});

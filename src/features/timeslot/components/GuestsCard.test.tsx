import { renderWithProviders, stubEndpoint, stubEndpointError } from '@test';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildTimeslotDetail } from '../../../../test/builders/timeslot';
import { GuestsCard } from './GuestsCard';

async function openSheet({ viewer, ...overrides } = {}) {
  const timeslot = buildTimeslotDetail({ ...overrides, viewer: { maxGuestCount: 3, ...viewer } });
  const result = renderWithProviders(<GuestsCard timeslot={timeslot} />);
  await userEvent.press(screen.getByRole('button', { name: /Bring guests/ }));
  await screen.findByLabelText('Name');
  return result;
}

it('joins with a guest’s name, position and skill', async () => {
  const joinRequest = stubEndpoint('joinTimeslot', buildTimeslotDetail());
  await openSheet();

  await userEvent.type(screen.getByLabelText('Name'), 'Jo');
  await userEvent.press(screen.getByRole('radio', { name: 'Goalkeeper' }));
  await userEvent.press(screen.getByRole('radio', { name: /Level 5/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Take 2 spots' }));

  expect(joinRequest.mock.lastCall[0].body).toEqual({
    guests: [{ name: 'Jo', position: 'GK', skill: 5 }],
  });
});

it('asks for a missing name', async () => {
  await openSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Take 2 spots' }));

  expect(await screen.findByText('Enter your guest’s name.')).toBeOnTheScreen();
});

it('adds no guest past the limit', async () => {
  await openSheet({ viewer: { maxGuestCount: 2 } });

  await userEvent.press(screen.getByRole('button', { name: 'Add a guest' }));

  expect(screen.queryByRole('button', { name: 'Add a guest' })).toBeNull();
});

it('says that a party that does not fit will wait', async () => {
  await openSheet({ spotsLeft: 1 });

  expect(screen.getByRole('button', { name: 'Wait for 2 spots' })).toBeOnTheScreen();
});

it('opens the checkout for the whole party on a paid game', async () => {
  stubEndpointError('joinTimeslot', 409, { code: 'payment_required' });
  const startRequest = stubEndpoint('startCheckout', {});
  const { navigate } = await openSheet({ priceMinor: 650, viewer: { joinAction: 'pay' } });

  await userEvent.type(screen.getByLabelText('Name'), 'Jo');
  await userEvent.press(screen.getByRole('button', { name: 'Pay and reserve · £13.00' }));

  await waitFor(() =>
    expect(navigate).toHaveBeenCalledWith('Checkout', { timeslotId: 'timeslot-id' }),
  );
  expect(startRequest.mock.lastCall[0].body.guests).toHaveLength(1);
});

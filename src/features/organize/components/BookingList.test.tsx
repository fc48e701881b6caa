import { fireEvent, screen } from '@testing-library/react-native';

import type { Booking } from '@/shared/api/generated';
import { renderWithProviders, stubEndpoint } from '@test';
import { buildBooking } from '../../../../test/builders/organize';

import { BookingList } from './BookingList';

async function renderBooking(overrides: Partial<Booking>) {
  const items = [buildBooking(overrides)];
  stubEndpoint('listBookings', { items, nextCursor: null, currency: 'GBP', currencyDecimals: 2 });
  renderWithProviders(<BookingList timeslotId="timeslot-id" />);
  await screen.findByText('Tom Reyes');
}

it('states the guests and the refund before a removal', async () => {
  await renderBooking({ guestCount: 1, paidMinor: 1300 });

  fireEvent.press(screen.getByRole('button', { name: 'Remove Tom Reyes' }));

  expect(await screen.findByText(/guest leaves too. They get £13.00 back/)).toBeOnTheScreen();
});

it('has no removal when the server refuses it', async () => {
  await renderBooking({ canRemove: false });

  expect(screen.queryByRole('button', { name: 'Remove Tom Reyes' })).toBeNull();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Dashboard } from '@/shared/api/generated';
import { renderWithProviders, stubEndpoint } from '@test';
import { buildDashboard } from '../../../../test/builders/organize';

import { ManagerDashboardScreen } from './ManagerDashboardScreen';

const VENUES = [
  { id: 'first-id', name: 'Haggerston Park' },
  { id: 'second-id', name: 'Mile End Stadium' },
];

async function renderDashboard(overrides: Partial<Dashboard> = {}) {
  stubEndpoint('listManagedVenues', { items: VENUES, nextCursor: null });
  const request = stubEndpoint('getDashboard', buildDashboard(overrides));
  const view = renderWithProviders(ManagerDashboardScreen);
  await screen.findByText('No games this week');
  return { ...view, request };
}

it('shows each currency’s takings apart', async () => {
  await renderDashboard({
    takings: [
      { amountMinor: 650, currency: 'GBP', currencyDecimals: 2 },
      { amountMinor: 500, currency: 'EUR', currencyDecimals: 2 },
    ],
  });

  expect(screen.getByLabelText('Takings: £6.50')).toBeOnTheScreen();
  expect(screen.getByLabelText('Takings: €5.00')).toBeOnTheScreen();
});

it('loads the next week', async () => {
  const { request } = await renderDashboard();

  fireEvent.press(screen.getByRole('button', { name: 'Next week' }));

  await waitFor(() =>
    expect(request).toHaveBeenCalledWith(
      expect.objectContaining({ params: { date: '2030-01-14' } }),
    ),
  );
});

it('adds repeating games at the chosen venue', async () => {
  const { navigate } = await renderDashboard();

  fireEvent.press(screen.getByRole('radio', { name: 'Mile End Stadium' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Add repeating games' }));

  expect(navigate).toHaveBeenCalledWith('CreateTimeslot', {
    venueId: 'second-id',
    isRepeating: true,
  });
});

it('tells a user without a venue how to get one', async () => {
  stubEndpoint('listManagedVenues', { items: [], nextCursor: null });

  renderWithProviders(ManagerDashboardScreen);

  expect(await screen.findByText('You don’t manage a venue yet')).toBeOnTheScreen();
});

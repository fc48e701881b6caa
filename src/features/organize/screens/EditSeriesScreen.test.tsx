import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders, stubEndpoint, stubEndpointError } from '@test';
import { buildSeriesDetail, buildTimeslotOptions } from '../../../../test/builders/organize';

import { EditSeriesScreen } from './EditSeriesScreen';

beforeEach(async () => {
  stubEndpoint('getSeries', buildSeriesDetail());
  stubEndpoint('getTimeslotOptions', buildTimeslotOptions());
  renderWithProviders(EditSeriesScreen, { params: { seriesId: 'series-id' } });
  await screen.findByText('Haggerston Park');
});

it('sends only the changed field', async () => {
  const request = stubEndpoint('updateSeries', buildSeriesDetail());

  fireEvent.press(screen.getByRole('checkbox', { name: 'Thu' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save changes' }));

  await waitFor(() =>
    expect(request).toHaveBeenCalledWith(expect.objectContaining({ body: { weekdays: [2, 4] } })),
  );
});

it('warns that removing a weekday cancels its games', () => {
  fireEvent.press(screen.getByRole('checkbox', { name: 'Tue' }));

  expect(screen.getByText(/days you removed will be cancelled/)).toBeOnTheScreen();
});

it('names the date of the game that refuses a change', async () => {
  const params = { count: 9, date: '2030-01-22' };
  stubEndpointError('updateSeries', 422, { code: 'capacity_below_occupied', params });

  fireEvent.press(screen.getByRole('button', { name: 'Save changes' }));

  expect(await screen.findByText(/22.*: 9 players already have a spot/)).toBeOnTheScreen();
});

import { createFakeAdapters, renderWithProviders, stubEndpoint, stubEndpointError } from '@test';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildVenueDetail } from '../../../../test/builders/venue';
import { AddVenueScreen } from './AddVenueScreen';

const POINT = { lat: 51.5, lng: -0.1 };
const PHOTO = {
  id: 'photo-1',
  url: 'https://photos.example/1.jpg',
  thumbnailUrl: 'https://photos.example/1-thumbnail.jpg',
};

function renderAddVenue(options = {}) {
  const request = stubEndpoint('createVenue', buildVenueDetail({ status: 'pending' }));
  const adapters = createFakeAdapters();
  const images = [{ uri: 'file:///pitch.jpg', filePart: new Blob() }];
  adapters.imagePicker.pickImages.mockResolvedValue({ status: 'picked', images });
  return {
    request,
    ...renderWithProviders(AddVenueScreen, { params: POINT, adapters, ...options }),
  };
}

async function fillForm() {
  fireEvent.changeText(await screen.findByLabelText('Name'), ' Canal cage ');
  fireEvent.press(screen.getByRole('radio', { name: 'Futsal' }));
}

async function pickPhoto(source = 'Choose from library') {
  fireEvent.press(await screen.findByRole('button', { name: 'Add a photo' }));
  fireEvent.press(await screen.findByRole('button', { name: source }));
}

function moveMap(region: object) {
  fireEvent(screen.getByLabelText('Map with a pin at its centre'), 'regionChange', region);
}

function submitForm() {
  fireEvent.press(screen.getByRole('button', { name: 'Add to the map' }));
}

it('sends the fields with the point under the pin', async () => {
  const { request } = renderAddVenue();
  await fillForm();
  fireEvent.press(screen.getByRole('switch', { name: 'Floodlights' }));
  moveMap({ lat: 51.501, lng: -0.102, latSpan: 0.002, lngSpan: 0.003 });

  submitForm();

  await waitFor(() => expect(request).toHaveBeenCalledTimes(1));
  expect(request.mock.lastCall?.[0].body).toEqual({
    name: 'Canal cage',
    lat: 51.501,
    lng: -0.102,
    surface: 'futsal',
    lit: true,
    paid: false,
    photoIds: [],
  });
});

it('sends the initial point before the map has reported its region', async () => {
  const adapters = createFakeAdapters();
  const map = { ...adapters.map, MapView: () => null };
  const { request } = renderAddVenue({ adapters: { ...adapters, map } });
  await fillForm();

  submitForm();

  await waitFor(() => expect(request).toHaveBeenCalledTimes(1));
  expect(request.mock.lastCall?.[0].body).toMatchObject(POINT);
});

it('shows an error under each missing field', async () => {
  renderAddVenue();
  await screen.findByLabelText('Name');

  submitForm();

  expect(await screen.findByText('Use at least 3 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a surface.')).toBeOnTheScreen();
});

it('refuses a pin on a map that is zoomed out', async () => {
  const { request } = renderAddVenue();
  await fillForm();
  moveMap({ ...POINT, latSpan: 2, lngSpan: 3 });

  submitForm();

  expect(await screen.findByText('Zoom in and put the pin on the pitch.')).toBeOnTheScreen();
  expect(request).not.toHaveBeenCalled();
});

it('offers to open a likely duplicate', async () => {
  const duplicate = { ...buildVenueDetail(), distanceMeters: 50, isDuplicate: true };
  stubEndpoint('listNearbyVenues', { items: [duplicate], nextCursor: null });
  const { navigate } = renderAddVenue();
  await screen.findByText('This may already be on the map');

  fireEvent.press(screen.getByRole('button', { name: 'Open Haggerston Park' }));

  expect(navigate).toHaveBeenCalledWith('VenueDetail', { venueId: 'venue-1' });
});

it('attaches a photo whose upload succeeded on retry', async () => {
  stubEndpointError('uploadPhoto', 503, { code: 'photos_unavailable' });
  const { request } = renderAddVenue();
  await fillForm();
  await pickPhoto();
  const retryButton = await screen.findByRole('button', { name: 'Upload photo 1 again' });
  stubEndpoint('uploadPhoto', PHOTO);

  fireEvent.press(retryButton);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Add to the map' })).toBeEnabled());
  submitForm();

  await waitFor(() => expect(request.mock.lastCall?.[0].body.photoIds).toEqual(['photo-1']));
});

it('says when the camera is denied', async () => {
  const { adapters } = renderAddVenue();
  adapters.imagePicker.pickImages.mockResolvedValue({ status: 'denied' });

  await pickPhoto('Take a photo');

  expect(await screen.findByText('The camera is off for Floodlit.')).toBeOnTheScreen();
});

it('keeps the values after a failed save', async () => {
  renderAddVenue();
  stubEndpointError('createVenue', 429, { code: 'rate_limited' });
  await fillForm();

  submitForm();

  await screen.findByText(/Too many tries/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(' Canal cage ');
});

it('disables adding while offline', async () => {
  renderAddVenue({ isOnline: false });

  expect(await screen.findByRole('button', { name: 'Add to the map' })).toBeDisabled();
});

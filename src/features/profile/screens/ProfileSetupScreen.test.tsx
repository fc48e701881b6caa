import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders, stubEndpoint, stubEndpointError, TEST_SESSION } from '@test';
import { buildMe } from '../../../../test/builders/accounts';

import { ProfileSetupScreen } from './ProfileSetupScreen';

async function renderProfileSetup(displayName: string) {
  stubEndpoint('getMe', buildMe({ displayName: '', isProfileComplete: false }));
  const result = renderWithProviders(ProfileSetupScreen, {
    session: { ...TEST_SESSION, isProfileComplete: false },
  });
  fireEvent.changeText(await screen.findByLabelText('Display name'), displayName);
  return result;
}

function submitProfile() {
  fireEvent.press(screen.getByRole('button', { name: 'Find a game' }));
}

it('saves the name, position and level', async () => {
  const updateMe = stubEndpoint('updateMe', buildMe());
  const { store } = await renderProfileSetup('Ana');
  fireEvent.press(screen.getByRole('radio', { name: 'Goalkeeper' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Level 2, Casual' }));

  submitProfile();

  await waitFor(() => expect(store.getState().session?.isProfileComplete).toBe(true));
  expect(updateMe.mock.lastCall?.[0].body).toEqual({
    displayName: 'Ana',
    position: 'GK',
    skill: 2,
    homeCityId: null,
  });
});

it('refuses a blank name', async () => {
  await renderProfileSetup('  ');

  submitProfile();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter the name/);
});

it('keeps the name when saving fails', async () => {
  stubEndpointError('updateMe', 0);
  await renderProfileSetup('Ana');

  submitProfile();

  await screen.findByText(/We couldn’t connect/);
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ana');
});

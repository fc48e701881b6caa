import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestStore, renderWithProviders, stubEndpoint, stubEndpointError } from '@test';

import { buildServerConfig } from '../../../../test/builders/accounts';
import { permissionRead } from '../pushSlice';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

beforeEach(() => {
  stubEndpoint('getServerConfig', buildServerConfig());
  stubEndpoint('getNotificationSettings', { mutedCategories: ['chat'], isMailEnabled: true });
});

it('adds a category to the muted ones', async () => {
  const updateSettings = stubEndpoint('updateNotificationSettings', {
    mutedCategories: ['chat', 'reminders'],
    isMailEnabled: true,
  });
  renderWithProviders(NotificationSettingsScreen);

  fireEvent.press(await screen.findByRole('switch', { name: 'Reminders' }));

  await waitFor(() =>
    expect(updateSettings.mock.lastCall?.[0].body).toMatchObject({
      mutedCategories: ['chat', 'reminders'],
    }),
  );
});

it('restores the switch when saving fails', async () => {
  stubEndpointError('updateNotificationSettings', 0);
  renderWithProviders(NotificationSettingsScreen);

  fireEvent.press(await screen.findByRole('switch', { name: 'Reminders' }));

  await screen.findByText(/We couldn’t connect/);
  expect(screen.getByRole('switch', { name: 'Reminders' })).toBeChecked();
});

it('opens the system settings when permission is denied', async () => {
  const store = createTestStore();
  store.dispatch(permissionRead('denied'));
  const { adapters } = renderWithProviders(NotificationSettingsScreen, { store });

  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  await waitFor(() => expect(adapters.linking.openSettings).toHaveBeenCalled());
});

it('says so when the server sends no push', async () => {
  stubEndpoint('getServerConfig', buildServerConfig({ isPushEnabled: false }));

  renderWithProviders(NotificationSettingsScreen);

  expect(await screen.findByText(/Push notifications aren’t available/)).toBeOnTheScreen();
});

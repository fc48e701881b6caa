import { renderWithProviders } from '@test';
import { screen, userEvent } from '@testing-library/react-native';

import { CreateSheet } from './CreateSheet';

it('opens the game form with the chosen kind', async () => {
  const { navigate } = renderWithProviders(<CreateSheet isOpen onClose={jest.fn()} />);

  await userEvent.press(await screen.findByRole('button', { name: /Find subs/ }));

  expect(navigate).toHaveBeenCalledWith('CreateTimeslot', { kind: 'sub_needed' });
});

it('disables creating while offline', async () => {
  renderWithProviders(<CreateSheet isOpen onClose={jest.fn()} />, { isOnline: false });

  expect(await screen.findByRole('button', { name: /Add a venue/ })).toBeDisabled();
});

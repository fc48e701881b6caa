import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

it('submits once when pressed twice before the action settles', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Join" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Join' }));
  fireEvent.press(screen.getByRole('button', { name: 'Join' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts presses again after the action settles', async () => {
  render(<Button label="Join" onPress={() => Promise.resolve()} />);

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Join' })));

  expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();
});

import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

function renderFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const onError = jest.fn();
  const FailingScreen = jest.fn(() => {
    throw new Error('Render failed');
  });
  render(
    <ErrorBoundary onError={onError}>
      <FailingScreen />
    </ErrorBoundary>,
  );
  return { onError, FailingScreen };
}

it('reports a render error', () => {
  const { onError } = renderFailingScreen();

  expect(onError).toHaveBeenCalledWith(new Error('Render failed'));
});

it('renders the app again on Restart', async () => {
  const { FailingScreen } = renderFailingScreen();
  FailingScreen.mockImplementation(() => <Text>Recovered</Text>);

  await userEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

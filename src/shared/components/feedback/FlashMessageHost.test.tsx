import { act, render, screen, userEvent } from '@testing-library/react-native';

import { FlashMessageHost } from './FlashMessageHost';
import { showInfo } from './flashMessages';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('dismisses a message on a tap', async () => {
  render(<FlashMessageHost />);
  act(() => showInfo('Saved'));

  await userEvent
    .setup({ advanceTimers: jest.advanceTimersByTime })
    .press(screen.getByText('Saved'));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.queryByText('Saved')).toBeNull();
});

import { renderWithProviders } from '@test';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { Button } from '../controls/Button';
import { Sheet } from './Sheet';

async function renderOpenSheet() {
  const onClose = jest.fn();
  function SheetScreen({ navigation }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label="Open sheet" onPress={() => setIsOpen(true)} />
        <Sheet isOpen={isOpen} onClose={onClose}>
          <Button label="Open screen" onPress={() => navigation.push('Previous')} />
        </Sheet>
      </>
    );
  }
  renderWithProviders(SheetScreen);
  fireEvent.press(screen.getByText('Open sheet'));
  await screen.findByText('Open screen');
  return onClose;
}

afterEach(() => jest.restoreAllMocks());

it('dismisses the keyboard, which would cover it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderOpenSheet();

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('closes when another screen opens', async () => {
  const onClose = await renderOpenSheet();

  fireEvent.press(screen.getByText('Open screen'));

  expect(onClose).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  it('handles the back button before the navigator', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = await renderOpenSheet();

    // Android calls the newest handler first.
    const [, handleBackPress] = addListener.mock.lastCall;
    act(() => void handleBackPress());

    expect(onClose).toHaveBeenCalled();
  });
}

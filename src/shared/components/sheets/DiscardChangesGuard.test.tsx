import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@test';

import { Header } from '../layout/Header';
import { DiscardChangesGuard } from './DiscardChangesGuard';

async function pressBack({ hasChanges }) {
  const renderResult = renderWithProviders(
    <>
      <Header />
      <DiscardChangesGuard hasChanges={hasChanges} />
    </>,
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
  return renderResult;
}

it('goes back without a question when nothing changed', async () => {
  const { hasGoneBack } = await pressBack({ hasChanges: false });

  expect(hasGoneBack()).toBe(true);
});

it('stays on the screen when the user keeps editing', async () => {
  const { hasGoneBack } = await pressBack({ hasChanges: true });

  fireEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));

  expect(hasGoneBack()).toBe(false);
});

it('goes back when the user discards', async () => {
  const { hasGoneBack } = await pressBack({ hasChanges: true });

  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(hasGoneBack()).toBe(true);
});

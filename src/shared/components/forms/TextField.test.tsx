import { renderWithProviders } from '@test';
import { screen } from '@testing-library/react-native';

import { TextField } from './TextField';

it('leaves scrolling to the screen when multiline, so that iOS keeps it above the keyboard', () => {
  renderWithProviders(<TextField label="Notes" multiline />);

  expect(screen.getByLabelText('Notes')).toHaveProp('scrollEnabled', false);
});

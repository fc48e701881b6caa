import { renderWithProviders } from '@test';
import { fireEvent, screen } from '@testing-library/react-native';

import { TimeField } from './DateTimeFields';

function openTimePicker(onChange = jest.fn()) {
  renderWithProviders(<TimeField label="Starts" value="19:00" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /^Starts/ }));
  return screen.getByTestId('date-time-picker');
}

it('picks a time on a future date, at which Hermes and the system use the same offset', () => {
  expect(openTimePicker().props.value.getTime()).toBeGreaterThan(Date.now());
});

it('reports the picked time as HH:mm', () => {
  const onChange = jest.fn();

  fireEvent(openTimePicker(onChange), 'confirm', new Date(2030, 0, 1, 9, 5));

  expect(onChange).toHaveBeenCalledWith('09:05');
});

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date(2030, 0, 15);

function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <NativeDateTimePicker mode="date" label="Date" value={new Date(2030, 0, 1)} {...handlers} />,
  );
  return handlers;
}

const picker = Platform.select({
  android: {
    selectDate: (date) => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date),
    dismiss: () => DateTimePickerAndroid.open.mock.lastCall[0].onDismiss(),
  },
  ios: {
    selectDate(date) {
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    dismiss: () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
  },
});

it('confirms the selected date', () => {
  const { onConfirm } = renderPicker();

  picker.selectDate(SELECTED_DATE);

  expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

it('cancels when dismissed', () => {
  const { onCancel } = renderPicker();

  picker.dismiss();

  expect(onCancel).toHaveBeenCalled();
});

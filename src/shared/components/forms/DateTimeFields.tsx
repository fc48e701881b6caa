import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAdapters, type DateTimePickerProps } from '@/adapters';
import { useFormatters } from '@/shared/format';

import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

// A time of day is picked on a date without a daylight-saving change, so that every time exists.
// The date is in the future, because Hermes applies a zone's current offset to past dates and the
// system's picker applies the historical one.
const TIME_REFERENCE_DATE = `${new Date().getFullYear() + 1}-01-01`;

type ValueFieldProps = FieldProps & {
  value: string | null;
  onChange: (value: string) => void;
  placeholder?: string;
  isDisabled?: boolean;
};

type PickerFieldProps = Omit<ValueFieldProps, 'onChange'> & {
  picker: Omit<DateTimePickerProps, 'label' | 'onCancel'>;
};

function PickerField({ picker, ...fieldProps }: PickerFieldProps) {
  const { DateTimePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(date: Date) {
    setIsOpen(false);
    picker.onConfirm(date);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={picker.mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={openPicker}
      />
      {isOpen && (
        <DateTimePicker
          {...picker}
          label={fieldProps.label}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

type DateFieldProps = ValueFieldProps & {
  min?: string;
  max?: string;
  /** Shows `Thursday 14 January` in place of `Thu 14 Jan`. */
  isLong?: boolean;
};

/** `value`, `min` and `max` are `yyyy-MM-dd` dates in no particular zone. */
export function DateField({
  value,
  onChange,
  min,
  max,
  isLong = false,
  ...fieldProps
}: DateFieldProps) {
  const { formatLongDate, formatShortDate } = useFormatters();
  const formatDate = isLong ? formatLongDate : formatShortDate;
  const initialDate = value || min;
  return (
    <PickerField
      {...fieldProps}
      value={value && formatDate(value)}
      picker={{
        mode: 'date',
        value: initialDate ? parseISO(initialDate) : new Date(),
        minimumDate: min ? parseISO(min) : undefined,
        maximumDate: max ? parseISO(max) : undefined,
        onConfirm: (date) => onChange(format(date, 'yyyy-MM-dd')),
      }}
    />
  );
}

/** `value` is an `HH:mm` time in no particular zone. */
export function TimeField({ value, onChange, ...fieldProps }: ValueFieldProps) {
  const { formatTime } = useFormatters();
  return (
    <PickerField
      {...fieldProps}
      value={value && formatTime(`${TIME_REFERENCE_DATE}T${value}Z`)}
      picker={{
        mode: 'time',
        value: parseISO(`${TIME_REFERENCE_DATE}T${value || '12:00'}`),
        onConfirm: (date) => onChange(format(date, 'HH:mm')),
      }}
    />
  );
}

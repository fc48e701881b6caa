import { format, isValid, parse } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import type { DateTimePickerProps } from '@/adapters';
import { Button, Text } from '@/shared/components';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function PreviewDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const pattern = PATTERNS[mode];
  const [text, setText] = useState(format(value, pattern));
  const selectedValue = parse(text, pattern, value);
  return (
    <Modal transparent onRequestClose={onCancel}>
      <View className="flex-1 items-center justify-center bg-black/60">
        <View className="w-72 gap-3 rounded-card bg-card p-4">
          <Text variant="heading">{label}</Text>
          <input
            type={mode}
            aria-label={label}
            value={text}
            min={minimumDate && format(minimumDate, pattern)}
            max={maximumDate && format(maximumDate, pattern)}
            style={{ colorScheme: 'dark', padding: 12, fontSize: 16, borderRadius: 12, border: 0 }}
            onChange={(event) => setText(event.target.value)}
          />
          <Button
            label={t('actions.done')}
            isDisabled={!isValid(selectedValue)}
            onPress={() => onConfirm(selectedValue)}
          />
          <Button label={t('actions.cancel')} variant="secondary" onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}

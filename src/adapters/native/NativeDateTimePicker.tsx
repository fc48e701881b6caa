import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Text } from '@/shared/components';
import { colors, sizes } from '@/shared/theme';

import type { DateTimePickerProps } from '../types';

function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  // The declarative component reopens the dialog whenever its parent renders.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View className="flex-1 bg-black/60">
        <Pressable
          role="button"
          aria-label={t('actions.cancel')}
          className="flex-1"
          onPress={onCancel}
        />
        <View
          className="gap-3 rounded-t-sheet bg-card px-4 pt-6"
          style={{ paddingBottom: bottom + sizes.gutter }}
        >
          <Text role="heading" variant="title">
            {label}
          </Text>
          <View className="items-center">
            <DateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              themeVariant="dark"
              accentColor={colors.lime}
              value={selectedValue}
              minimumDate={minimumDate}
              maximumDate={maximumDate}
              onValueChange={(_event, date) => setSelectedValue(date)}
            />
          </View>
          <Button label={t('actions.done')} onPress={() => onConfirm(selectedValue)} />
        </View>
      </View>
    </Modal>
  );
}

export const NativeDateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

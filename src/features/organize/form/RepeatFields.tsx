import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { DateField, Field, Text, TextButton } from '@/shared/components';
import { useIsCompact } from '@/shared/hooks';

import { useWeekdayNames, WEEKDAYS } from '../weekdays';
import type { GameFormState } from './useGameForm';

export function RepeatFields({ form }: { form: GameFormState }) {
  const { t } = useTranslation('organize');
  const { getShortName, getInitial } = useWeekdayNames();
  const isCompact = useIsCompact();
  const { draft, errors, setup, setValues } = form;
  const isSelected = (weekday: number) => draft.weekdays.includes(weekday);
  const isWeekdayDropped = setup.initialValues.weekdays?.some((weekday) => !isSelected(weekday));
  const isShortened = setup.mode === 'editSeries' && draft.lastDate !== null;

  function toggleWeekday(weekday: number): void {
    setValues({ weekdays: WEEKDAYS.filter((day) => isSelected(day) !== (day === weekday)) });
  }

  return (
    <>
      <Field
        label={t('form.weekdays')}
        hint={isWeekdayDropped ? t('form.weekdayDropped') : undefined}
        error={errors.weekdays?.message}
      >
        <View className="-mx-0.5 flex-row">
          {WEEKDAYS.map((weekday) => (
            <Pressable
              key={weekday}
              role="checkbox"
              aria-label={getShortName(weekday)}
              aria-checked={isSelected(weekday)}
              onPress={() => toggleWeekday(weekday)}
              className="flex-1 px-0.5 active:opacity-70"
            >
              <View
                className={`min-h-control items-center justify-center rounded-control ${isSelected(weekday) ? 'bg-lime' : 'bg-control'}`}
              >
                <Text weight="semibold" color={isSelected(weekday) ? 'onAccent' : 'primary'}>
                  {getInitial(weekday)}
                </Text>
              </View>
            </Pressable>
          ))}
        </View>
      </Field>
      <View>
        <DateField
          label={t('form.lastDate')}
          placeholder={t('form.noLastDate')}
          hint={t(isShortened ? 'form.lastDateHint' : 'form.horizon')}
          value={draft.lastDate}
          onChange={(lastDate) => setValues({ lastDate })}
          min={draft.date}
          error={errors.lastDate?.message}
          isLong={!isCompact}
        />
        {draft.lastDate !== null && (
          <View className="absolute right-0 top-0">
            <TextButton
              label={t('form.clearLastDate')}
              onPress={() => setValues({ lastDate: null })}
            />
          </View>
        )}
      </View>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, DateField, Text, TimeField, Toggle } from '@/shared/components';
import { addDaysToDate, getForeignZoneLabel, joinDetails } from '@/shared/format';
import { useIsCompact } from '@/shared/hooks';

import { ErrorLine } from './ErrorLine';
import { RepeatFields } from './RepeatFields';
import type { GameFormState } from './useGameForm';
import { addMinutesToTime, getDurationMinutes, isOvernight } from './wallClock';

const MAX_ADVANCE_DAYS = 365;

export function WhenCard({ form }: { form: GameFormState }) {
  const { t } = useTranslation('organize');
  const isCompact = useIsCompact();
  const { draft, errors, options, setup, today, setValues } = form;
  const isForeignZone = options !== undefined && getForeignZoneLabel(options.localNow) !== null;
  const timeHint = joinDetails(
    isForeignZone && t('form.localTime', { place: options.venue.cityName ?? options.venue.name }),
    isOvernight(draft) && t('form.endsNextDay'),
  );

  return (
    <Card className="gap-3">
      {setup.mode !== 'editSeries' && (
        <DateField
          label={t(draft.isRepeating ? 'form.firstDate' : 'form.date')}
          value={draft.date}
          onChange={(date) => setValues({ date })}
          min={today}
          max={addDaysToDate(today, MAX_ADVANCE_DAYS)}
          error={errors.date?.message}
          isLong={!isCompact}
        />
      )}
      <View className="flex-row gap-3">
        <TimeField
          label={t('form.starts')}
          value={draft.startTime}
          onChange={(startTime) =>
            setValues({
              startTime,
              endTime: addMinutesToTime(startTime, getDurationMinutes(draft)),
            })
          }
          className="flex-1"
        />
        <TimeField
          label={t('form.ends')}
          value={draft.endTime}
          onChange={(endTime) => setValues({ endTime })}
          className="flex-1"
        />
      </View>
      <ErrorLine message={errors.startTime?.message ?? errors.endTime?.message} />
      {timeHint ? (
        <Text variant="small" color="secondary" className="-mt-1.5">
          {timeHint}
        </Text>
      ) : null}
      {setup.mode === 'create' && (
        <View className="-my-1.5">
          <Toggle
            label={t('form.repeat')}
            value={draft.isRepeating}
            onChange={(isRepeating) => setValues({ isRepeating })}
          />
        </View>
      )}
      {draft.isRepeating && <RepeatFields form={form} />}
    </Card>
  );
}

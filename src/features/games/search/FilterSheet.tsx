import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetMeQuery, type TimeslotKind } from '@/shared/api/generated';
import {
  Button,
  Chip,
  ChipGroup,
  DateField,
  Field,
  Sheet,
  Text,
  TextButton,
  Toggle,
} from '@/shared/components';
import { useFormatters } from '@/shared/format';
import { colors } from '@/shared/theme';

import { DEFAULT_RADIUS_KM, EMPTY_FILTERS, RADIUS_STEPS_KM, type GameFilters } from './gameFilters';

const KINDS: TimeslotKind[] = ['pickup', 'tournament', 'sub_needed'];

function RadiusSlider({
  radiusKm,
  onChange,
}: {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}) {
  const { t } = useTranslation('games');
  const { formatDistance } = useFormatters();
  const valueText = t('filters.within', { distance: formatDistance(radiusKm * 1000) });
  return (
    <View className="mt-1">
      <View className="flex-row justify-between gap-3">
        <Text variant="small" weight="medium">
          {t('filters.distance')}
        </Text>
        <Text variant="small" weight="semibold" color="lime" isTabular>
          {valueText}
        </Text>
      </View>
      <Slider
        accessibilityLabel={t('filters.distance')}
        accessibilityValue={{ text: valueText }}
        minimumValue={0}
        maximumValue={RADIUS_STEPS_KM.length - 1}
        step={1}
        value={RADIUS_STEPS_KM.indexOf(radiusKm)}
        onValueChange={(index) => onChange(RADIUS_STEPS_KM[index] ?? DEFAULT_RADIUS_KM)}
        minimumTrackTintColor={colors.lime}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.white}
        tapToSeek
        style={{ height: 44 }}
      />
    </View>
  );
}

export type FilterDraft = GameFilters & { radiusKm: number };

type FilterSheetProps = {
  isOpen: boolean;
  /** What the sheet shows each time that it opens. */
  appliedFilters: FilterDraft;
  today: string;
  onApply: (filters: FilterDraft) => void;
  onClose: () => void;
};

export function FilterSheet({ isOpen, appliedFilters, today, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation(['games', 'common']);
  const { data: me } = useGetMeQuery(undefined, { refetchOnMountOrArgChange: false });
  const [changes, setChanges] = useState<Partial<FilterDraft>>({});
  const draft = { ...appliedFilters, ...changes };
  const { kinds, firstDate, lastDate } = draft;

  function updateDraft(update: Partial<FilterDraft>) {
    setChanges((previousChanges) => ({ ...previousChanges, ...update }));
  }

  function toggleKind(kind: TimeslotKind) {
    updateDraft({
      kinds: kinds.includes(kind) ? kinds.filter((other) => other !== kind) : [...kinds, kind],
    });
  }

  function closeSheet() {
    setChanges({});
    onClose();
  }

  function applyDraft() {
    onApply(draft);
    closeSheet();
  }

  const resetButton = (
    <TextButton
      label={t('filters.reset')}
      onPress={() =>
        setChanges({ ...EMPTY_FILTERS, text: draft.text, radiusKm: DEFAULT_RADIUS_KM })
      }
    />
  );

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={t('filters.title')} trailing={resetButton}>
      <Field label={t('filters.kind')}>
        <ChipGroup>
          {KINDS.map((kind) => (
            <Chip
              key={kind}
              label={t(`common:kind.${kind}`)}
              isSelected={kinds.includes(kind)}
              onPress={() => toggleKind(kind)}
            />
          ))}
        </ChipGroup>
      </Field>
      <View className="flex-row flex-wrap gap-3">
        <DateField
          className="grow basis-40"
          label={t('filters.from')}
          placeholder={t('common:today')}
          value={firstDate}
          min={today}
          onChange={(date) =>
            updateDraft({
              firstDate: date,
              lastDate: lastDate && lastDate < date ? date : lastDate,
            })
          }
        />
        <DateField
          className="grow basis-40"
          label={t('filters.to')}
          placeholder={t('filters.anyDate')}
          value={lastDate}
          min={firstDate ?? today}
          onChange={(date) => updateDraft({ lastDate: date })}
        />
      </View>
      <View>
        <RadiusSlider
          radiusKm={draft.radiusKm}
          onChange={(radiusKm) => updateDraft({ radiusKm })}
        />
        <Toggle
          label={t('filters.hasSpots')}
          value={draft.hasSpots}
          onChange={(hasSpots) => updateDraft({ hasSpots })}
        />
        <Toggle
          label={t('filters.suitsMyLevel')}
          value={draft.skill !== null}
          isDisabled={!me}
          onChange={(isOn) => updateDraft({ skill: isOn ? (me?.skill ?? null) : null })}
        />
      </View>
      <Button label={t('filters.apply')} onPress={applyDraft} />
    </Sheet>
  );
}

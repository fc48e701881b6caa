import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { ChipScroller, Icon, Text } from '@/shared/components';
import { addDaysToDate, useFormatters } from '@/shared/format';

import type { GameFilters } from './gameFilters';

const DAY_COUNT = 14;

type DayButtonProps = {
  label: string;
  caption: string;
  day?: string;
  isSelected: boolean;
  onPress: () => void;
};

function DayButton({ label, caption, day, isSelected, onPress }: DayButtonProps) {
  const color = isSelected ? 'onAccent' : 'primary';
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-14 min-w-12 items-center justify-center gap-0.5 rounded-control px-2 active:opacity-70 ${isSelected ? 'bg-lime' : 'bg-card'}`}
    >
      <Text variant="caption" weight="medium" color={isSelected ? 'onAccent' : 'secondary'}>
        {caption}
      </Text>
      {day ? (
        <Text weight="semibold" color={color} isTabular>
          {day}
        </Text>
      ) : (
        <Icon name="infinite" size={22} color={color} />
      )}
    </Pressable>
  );
}

type DayStripProps = Pick<GameFilters, 'firstDate' | 'lastDate'> & {
  today: string;
  /** Called with null for all days. */
  onSelect: (date: string | null) => void;
};

export function DayStrip({ today, firstDate, lastDate, onSelect }: DayStripProps) {
  const { t } = useTranslation('games');
  const { formatLongDate, formatWeekday, formatDayOfMonth } = useFormatters();
  const hasRange = firstDate !== null || lastDate !== null;
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addDaysToDate(today, index));
  return (
    <ChipScroller>
      <DayButton
        label={t('allDays.label')}
        caption={t('allDays.top')}
        isSelected={!hasRange}
        onPress={() => onSelect(null)}
      />
      {dates.map((date) => (
        <DayButton
          key={date}
          label={formatLongDate(date)}
          caption={formatWeekday(date)}
          day={formatDayOfMonth(date)}
          isSelected={hasRange && date >= (firstDate ?? date) && date <= (lastDate ?? date)}
          onPress={() => onSelect(date)}
        />
      ))}
    </ChipScroller>
  );
}

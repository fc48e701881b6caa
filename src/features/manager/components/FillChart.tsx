import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useWeekdayNames } from '@/features/organize';
import type { DashboardDay } from '@/shared/api/generated';
import { Card, IconButton, Text } from '@/shared/components';
import { addDaysToDate, useFormatters } from '@/shared/format';
import { colors, getTint } from '@/shared/theme';

const DAY_COUNT = 7;
const BAR_HEIGHT = 72;

type DayBarProps = { date: string; initial: string; day?: DashboardDay; isToday: boolean };

function DayBar({ date, initial, day, isToday }: DayBarProps) {
  const { t } = useTranslation('manager');
  const { formatLongDate } = useFormatters();
  const targetHeight = day?.capacity ? (BAR_HEIGHT * day.goingCount) / day.capacity : 0;
  const height = useSharedValue(0);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  useEffect(() => {
    height.set(withTiming(targetHeight, { duration: 400 }));
  }, [height, targetHeight]);

  const fill = day?.capacity ? t('chart.fill', day) : t('chart.noGames');
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatLongDate(date)}: ${fill}`}
      className="flex-1 gap-1"
    >
      <View
        className={`justify-end overflow-hidden rounded-badge bg-control ${day?.capacity ? 'opacity-100' : 'opacity-40'}`}
        style={{ height: BAR_HEIGHT }}
      >
        <Animated.View
          style={[{ backgroundColor: isToday ? colors.lime : getTint('lime', 0.42) }, heightStyle]}
        />
      </View>
      <Text
        variant="caption"
        weight={isToday ? 'semibold' : 'regular'}
        color={isToday ? 'lime' : 'secondary'}
        className="text-center"
      >
        {initial}
      </Text>
    </View>
  );
}

type FillChartProps = {
  monday: string;
  today: string;
  /** Undefined while the week loads. */
  days: DashboardDay[] | undefined;
  onChangeWeek: (monday: string) => void;
};

export function FillChart({ monday, today, days, onChangeWeek }: FillChartProps) {
  const { t } = useTranslation('manager');
  const { formatDayAndMonth, formatDayOfMonth } = useFormatters();
  const { getInitial } = useWeekdayNames();
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addDaysToDate(monday, index));
  const sunday = addDaysToDate(monday, DAY_COUNT - 1);
  // "11–17 Jan" needs one month, and a locale that puts the day first.
  const isCompact =
    monday.slice(0, 7) === sunday.slice(0, 7) && /^\d/.test(formatDayAndMonth(sunday));
  const formatStart = isCompact ? formatDayOfMonth : formatDayAndMonth;

  return (
    <Card className="gap-3">
      <View className="-my-3 -mr-3.5 flex-row items-center">
        <Text variant="small" weight="semibold" numberOfLines={1} className="flex-1">
          {t('spotsFilled')}
        </Text>
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('chart.previousWeek')}
          onPress={() => onChangeWeek(addDaysToDate(monday, -DAY_COUNT))}
        />
        <Text variant="small" color="secondary" isTabular aria-live="polite" className="-mx-1.5">
          {`${formatStart(monday)}–${formatDayAndMonth(sunday)}`}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t('chart.nextWeek')}
          onPress={() => onChangeWeek(addDaysToDate(monday, DAY_COUNT))}
        />
      </View>
      <View className="flex-row gap-3">
        {dates.map((date, index) => (
          <DayBar
            key={index}
            date={date}
            initial={getInitial(index + 1)}
            day={days?.[index]}
            isToday={date === today}
          />
        ))}
      </View>
    </Card>
  );
}

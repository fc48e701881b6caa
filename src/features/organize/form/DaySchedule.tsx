import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGameTitle } from '@/features/games';
import type { TimeslotRow } from '@/shared/api/generated';
import { Card, Icon, Text } from '@/shared/components';
import { getLocalDate, getLocalTime, useFormatters } from '@/shared/format';

import { organizeApi } from '../api';
import { getLocalRange, type LocalSchedule } from './wallClock';

function toLocalDateTime(instant: string): string {
  return `${getLocalDate(instant)}T${getLocalTime(instant)}`;
}

function ScheduleLine({ game, isOverlapping }: { game: TimeslotRow; isOverlapping: boolean }) {
  const { formatTimeRange } = useFormatters();
  const title = useGameTitle(game);
  return (
    <View role="listitem" className="flex-row gap-3">
      <Text variant="small" color={isOverlapping ? 'warning' : 'secondary'} isTabular>
        {formatTimeRange(game.start, game.end)}
      </Text>
      <Text variant="small" numberOfLines={1} className="flex-1">
        {title}
      </Text>
    </View>
  );
}

type DayScheduleProps = { venueId: string; schedule: LocalSchedule; hiddenIds: string[] };

/** What else is on at the venue that day. An overlap warns and never blocks. */
export function DaySchedule({ venueId, schedule, hiddenIds }: DayScheduleProps) {
  const { t } = useTranslation('organize');
  const { currentData } = organizeApi.useGetVenueScheduleQuery({ venueId, date: schedule.date });
  const { localStart, localEnd } = getLocalRange(schedule);
  const isOverlapping = (game: TimeslotRow) =>
    toLocalDateTime(game.start) < localEnd && toLocalDateTime(game.end) > localStart;
  const games = (currentData?.items ?? []).filter(
    (game) =>
      !hiddenIds.includes(game.id) &&
      (getLocalDate(game.start) === schedule.date || isOverlapping(game)),
  );
  if (games.length === 0) return null;

  const hasOverlap = games.some(isOverlapping);
  return (
    <Card outlineColor={hasOverlap ? 'warning' : undefined} className="gap-2">
      <View className="flex-row items-center gap-2">
        {hasOverlap && <Icon name="alert-circle" size={18} color="warning" />}
        <Text
          variant="small"
          weight="medium"
          color={hasOverlap ? 'warning' : 'primary'}
          aria-live="polite"
          className="flex-1"
        >
          {t(hasOverlap ? 'form.overlap' : 'form.sameDay')}
        </Text>
      </View>
      <View role="list" className="gap-1">
        {games.map((game) => (
          <ScheduleLine key={game.id} game={game} isOverlapping={isOverlapping(game)} />
        ))}
      </View>
    </Card>
  );
}

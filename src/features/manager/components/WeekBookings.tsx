import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useGameTitle } from '@/features/games';
import { BookingList } from '@/features/organize';
import type { DashboardTimeslot } from '@/shared/api/generated';
import { Card, Divider, Icon, Text } from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';

function GameBookings({ game }: { game: DashboardTimeslot }) {
  const { t } = useTranslation('manager');
  const { formatDayAndTime, formatMoney } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = useGameTitle(game);
  return (
    <Card padding="rows">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 py-2 active:opacity-70"
      >
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="secondary">
            {joinDetails(
              formatDayAndTime(game.start),
              game.takingsMinor > 0 && t('taken', { amount: formatMoney(game.takingsMinor, game) }),
            )}
          </Text>
        </View>
        <Text variant="small" weight="semibold" isTabular>
          {`${game.goingCount}/${game.capacity}`}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
      </Pressable>
      {isExpanded && (
        <>
          <Divider />
          <BookingList timeslotId={game.id} />
        </>
      )}
    </Card>
  );
}

export function WeekBookings({ games }: { games: DashboardTimeslot[] }) {
  return games.map((game) => <GameBookings key={game.id} game={game} />);
}

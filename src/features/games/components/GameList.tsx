import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimeslotCard } from '@/shared/api/generated';
import { PagedList, Text } from '@/shared/components';
import { getLocalDate, useFormatters } from '@/shared/format';

import { GameCard } from './GameCard';

type GameListItem = { game: TimeslotCard; isFirstOfDay: boolean };

function buildItems(games: TimeslotCard[]): GameListItem[] {
  const dates = games.map((game) => getLocalDate(game.start));
  return games.map((game, index) => ({ game, isFirstOfDay: dates[index] !== dates[index - 1] }));
}

function DayHeading({ start }: { start: string }) {
  // "Today" depends on the clock, which the compiler cannot see as an input.
  'use no memo';
  const { formatLongDay } = useFormatters();
  return (
    <Text role="heading" variant="small" weight="medium" color="secondary" className="pb-2.5">
      {formatLongDay(start)}
    </Text>
  );
}

function renderItem({ item: { game, isFirstOfDay } }: ListRenderItemInfo<GameListItem>) {
  return (
    <View>
      {isFirstOfDay && <DayHeading start={game.start} />}
      <GameCard game={game} />
    </View>
  );
}

function getItemKey({ game }: GameListItem): string {
  return game.id;
}

type GameListProps = Pick<ComponentProps<typeof PagedList>, 'query' | 'emptyState' | 'header'> & {
  games: TimeslotCard[] | undefined;
};

/** Game cards under a heading for each day. */
export function GameList({ games, ...listProps }: GameListProps) {
  const { t } = useTranslation('games');
  return (
    <PagedList
      items={games && buildItems(games)}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      errorTitle={t('loadFailed')}
      {...listProps}
    />
  );
}

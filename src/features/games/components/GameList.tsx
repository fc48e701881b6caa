import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimeslotCard } from '@/shared/api/generated';
import { PagedList, Text } from '@/shared/components';
import { getLocalDate, useFormatters } from '@/shared/format';

import { GameCard, type GameCardProps } from './GameCard';

type GameListItem = GameCardProps & { isFirstOfDay: boolean };

function buildItems(games: TimeslotCard[], variant: GameCardProps['variant']): GameListItem[] {
  const dates = games.map((game) => getLocalDate(game.start));
  return games.map((game, index) => ({
    game,
    variant,
    isFirstOfDay: dates[index] !== dates[index - 1],
  }));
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

function renderItem({ item: { game, variant, isFirstOfDay } }: ListRenderItemInfo<GameListItem>) {
  return (
    <View>
      {isFirstOfDay && <DayHeading start={game.start} />}
      <GameCard game={game} variant={variant} />
    </View>
  );
}

function getItemKey({ game }: GameListItem): string {
  return game.id;
}

type GameListProps = Pick<ComponentProps<typeof PagedList>, 'query' | 'emptyState' | 'header'> & {
  games: TimeslotCard[] | undefined;
  variant: GameCardProps['variant'];
};

/** Game cards under a heading for each day. */
export function GameList({ games, variant, ...listProps }: GameListProps) {
  const { t } = useTranslation('games');
  return (
    <PagedList
      items={games && buildItems(games, variant)}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      errorTitle={t('loadFailed')}
      {...listProps}
    />
  );
}

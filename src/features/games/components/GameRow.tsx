import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { TimeslotCard } from '@/shared/api/generated';
import { FillBar, Text } from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';

import { useGameTitle } from '../useGameTitle';

type GameRowProps = {
  game: Pick<
    TimeslotCard,
    | 'id'
    | 'title'
    | 'kind'
    | 'source'
    | 'status'
    | 'start'
    | 'capacity'
    | 'spotsLeft'
    | 'goingCount'
    | 'waitlistCount'
    | 'interestedCount'
    | 'priceMinor'
    | 'currency'
    | 'currencyDecimals'
  >;
  /** Replaces the default line of price and interest. */
  detail?: string;
};

function useDefaultDetail(game: GameRowProps['game']): string {
  const { t } = useTranslation('games');
  const { formatPrice } = useFormatters();
  if (game.status === 'cancelled') return t('card.cancelled');
  return joinDetails(
    game.source === 'imported' && t('card.imported'),
    game.priceMinor !== null && formatPrice(game.priceMinor, game),
    game.status === 'full' && t('card.full'),
    game.waitlistCount > 0
      ? t('card.waitlistCount', { count: game.waitlistCount })
      : game.interestedCount > 0 && t('card.interestedCount', { count: game.interestedCount }),
  );
}

export const GameRow = memo(function GameRow({ game, detail }: GameRowProps) {
  const navigation = useNavigation();
  const { formatWeekday, formatDayOfMonth, formatTime } = useFormatters();
  const title = useGameTitle(game);
  const defaultDetail = useDefaultDetail(game);
  const { capacity, spotsLeft, start } = game;
  const isCancelled = game.status === 'cancelled';
  const hasSpots = !isCancelled && capacity !== null && spotsLeft !== null;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('TimeslotDetail', { timeslotId: game.id })}
      className="flex-row items-center gap-3 py-3 active:opacity-70"
    >
      <View className="min-w-10 items-center">
        <Text variant="caption" color="secondary">
          {formatWeekday(start)}
        </Text>
        <Text variant="heading" isTabular>
          {formatDayOfMonth(start)}
        </Text>
      </View>
      <View className="flex-1 gap-1">
        <View className="flex-row gap-3">
          <Text variant="small" weight="semibold" numberOfLines={2} className="flex-1">
            {joinDetails(formatTime(start), title)}
          </Text>
          {hasSpots && (
            <Text
              variant="small"
              weight="semibold"
              isTabular
            >{`${game.goingCount}/${capacity}`}</Text>
          )}
        </View>
        {hasSpots && <FillBar value={capacity - spotsLeft} max={capacity} />}
        <Text variant="caption" color={isCancelled ? 'errorText' : 'secondary'}>
          {detail ?? defaultDetail}
        </Text>
      </View>
    </Pressable>
  );
});

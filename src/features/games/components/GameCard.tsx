import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnreadMessagesBadge } from '@/features/chat';
import { useDevicePosition } from '@/features/map';
import type { TimeslotCard } from '@/shared/api/generated';
import { Badge, BadgeGroup, Card, Text } from '@/shared/components';
import { getForeignZoneLabel, joinDetails, useFormatters } from '@/shared/format';
import { getDistanceMeters } from '@/shared/geography';

import { useGameTitle } from '../useGameTitle';
import { GameCardFooter } from './GameCardFooter';
import { KindBadge } from './KindBadge';
import { ViewerBadge } from './ViewerBadge';

export type GameCardProps = {
  game: TimeslotCard;
  /** A search result names its source; one of the viewer's own games shows unread messages. */
  variant: 'searchResult' | 'own';
};

function GameBadges({ game, variant }: GameCardProps) {
  const { t } = useTranslation(['games', 'common']);
  const { formatSkillRange } = useFormatters();
  // The viewer's own badge takes the room of "Verified", which matters when choosing a game.
  const { state, isOrganizer, isInterested } = game.viewer;
  const isBooked = state === 'going' || state === 'held' || state === 'waitlisted';
  const isViewerInvolved = isBooked || isOrganizer || isInterested;
  return (
    <BadgeGroup>
      <ViewerBadge game={game} />
      {variant === 'own' && <UnreadMessagesBadge game={game} />}
      <KindBadge game={game} />
      {game.playersNeeded ? (
        <Badge label={t('card.playersNeeded', { count: game.playersNeeded })} color="warning" />
      ) : null}
      {game.skillMin !== null && game.skillMax !== null && (
        <Badge label={formatSkillRange(game.skillMin, game.skillMax)} />
      )}
      {game.venue.isVerified && !isViewerInvolved && (
        <Badge label={t('common:verified')} color="cyan" icon="checkmark-circle" />
      )}
      {game.isLinkOnly && <Badge label={t('card.linkOnly')} icon="link" />}
    </BadgeGroup>
  );
}

export const GameCard = memo(function GameCard({ game, variant }: GameCardProps) {
  const navigation = useNavigation();
  const { formatTime, formatPrice, formatDistance } = useFormatters();
  const title = useGameTitle(game);
  const zoneLabel = getForeignZoneLabel(game.start);
  const isClosed = game.status === 'finished' || game.status === 'cancelled';
  const devicePosition = useDevicePosition();
  // Only a search has a distance from the server, measured from the searched point.
  const distanceMeters =
    game.distanceMeters ??
    (devicePosition && !isClosed ? getDistanceMeters(devicePosition, game.venue) : null);

  return (
    <Card
      className="gap-2.5"
      onPress={() => navigation.navigate('TimeslotDetail', { timeslotId: game.id })}
    >
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="secondary" numberOfLines={3}>
            {joinDetails(
              game.venue.name,
              distanceMeters !== null && formatDistance(distanceMeters),
            )}
          </Text>
        </View>
        <View className="items-end border-l border-border pl-3.5">
          <Text variant="heading" color={isClosed ? 'secondary' : 'lime'} isTabular>
            {formatTime(game.start)}
          </Text>
          {zoneLabel !== null && (
            <Text variant="caption" color="secondary">
              {zoneLabel}
            </Text>
          )}
          {game.priceMinor !== null && (
            <Text variant="small" weight="semibold" isTabular>
              {formatPrice(game.priceMinor, game)}
            </Text>
          )}
        </View>
      </View>
      <GameBadges game={game} variant={variant} />
      <GameCardFooter game={game} hasSource={variant === 'searchResult'} />
    </Card>
  );
});

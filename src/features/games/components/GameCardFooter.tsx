import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimeslotCard } from '@/shared/api/generated';
import { AvatarStack, FillBar, getFillColor, Icon, Text } from '@/shared/components';
import { useIsCompact } from '@/shared/hooks';

type GameProps = { game: TimeslotCard };

function SpotsText({ game: { status, goingCount, capacity, spotsLeft, sourceName } }: GameProps) {
  const { t } = useTranslation('games');
  if (capacity === null || spotsLeft === null) {
    return (
      <Text variant="small" color="secondary" numberOfLines={1}>
        {sourceName && t('card.importedFrom', { source: sourceName })}
      </Text>
    );
  }
  const fillColor = getFillColor(capacity - spotsLeft, capacity);
  return (
    <Text variant="small" color="secondary" isTabular>
      <Text variant="small" weight="semibold">{`${goingCount}/${capacity}`}</Text>
      {status === 'finished' && ` · ${t('card.finished')}`}
      {(status === 'open' || status === 'full') && (
        <>
          {' · '}
          <Text variant="small" color={fillColor === 'lime' ? 'secondary' : fillColor}>
            {spotsLeft === 0 ? t('card.full') : t('card.spotsLeft', { count: spotsLeft })}
          </Text>
        </>
      )}
    </Text>
  );
}

/** The fill bar, who is going, and the interest count. */
export function GameCardFooter({ game, hasSource }: GameProps & { hasSource: boolean }) {
  const { t } = useTranslation('games');
  const { capacity, spotsLeft, status, interestedCount, viewer } = game;
  const isCompact = useIsCompact();
  const isClosed = status === 'finished' || status === 'cancelled';
  return (
    <>
      {capacity !== null && spotsLeft !== null && (
        // The key stops a recycled card from animating from another game's value.
        <FillBar
          key={game.id}
          value={isClosed ? game.goingCount : capacity - spotsLeft}
          max={capacity}
          color={isClosed ? 'disabled' : undefined}
        />
      )}
      <View className="flex-row items-center gap-2">
        {!isCompact && <AvatarStack players={game.avatars} />}
        <View className="flex-1">
          <SpotsText game={game} />
        </View>
        {hasSource && game.source === 'native' && (
          <Text variant="caption" color="secondary" className="mr-1">
            {t('card.native')}
          </Text>
        )}
        <View
          accessible
          role="img"
          aria-label={t('card.interestedCount', { count: interestedCount })}
          className="flex-row items-center gap-1.5"
        >
          <Icon
            name={viewer.isInterested ? 'star' : 'star-outline'}
            size={15}
            color={viewer.isInterested ? 'lime' : 'secondary'}
          />
          <Text variant="small" color="secondary" isTabular>
            {interestedCount}
          </Text>
        </View>
      </View>
    </>
  );
}

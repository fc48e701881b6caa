import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { VenuePin } from '@/shared/api/generated';
import { Badge, BadgeGroup, Icon, Text, VenueImage } from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';
import { getDistanceMeters } from '@/shared/geography';
import { useIsCompact } from '@/shared/hooks';

import { useDevicePosition } from '../origin/useSearchOrigin';

function NextGameLine({ pin: { status, nextGameStart, nextGameSpotsLeft } }: { pin: VenuePin }) {
  const { t } = useTranslation('map');
  const { formatDayAndTime } = useFormatters();
  if (status === 'pending') {
    return (
      <BadgeGroup>
        <Badge label={t('card.pending')} color="warning" />
      </BadgeGroup>
    );
  }
  if (nextGameStart === null) {
    return (
      <Text variant="small" color="secondary">
        {t('card.noGames')}
      </Text>
    );
  }
  const spotsText =
    nextGameSpotsLeft !== null &&
    (nextGameSpotsLeft > 0 ? t('card.spotsLeft', { count: nextGameSpotsLeft }) : t('card.full'));
  return (
    <Text variant="small" weight="semibold" color="lime">
      {joinDetails(formatDayAndTime(nextGameStart), spotsText)}
    </Text>
  );
}

type VenueCardProps = { pin: VenuePin; onPress: (venueId: string) => void };

export const VenueCard = memo(function VenueCard({ pin, onPress }: VenueCardProps) {
  const { t } = useTranslation(['map', 'common']);
  const { formatDistance } = useFormatters();
  const isCompact = useIsCompact();
  const position = useDevicePosition();
  return (
    <Pressable
      role="button"
      onPress={() => onPress(pin.id)}
      className="flex-row items-center gap-3 rounded-card border border-border bg-card p-3 active:bg-control"
    >
      {!isCompact && (
        <VenueImage
          surface={pin.surface}
          photoUrl={pin.thumbnailUrl}
          className="h-[72px] w-[72px] rounded-control"
        />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Text weight="semibold" numberOfLines={1} className="shrink">
            {pin.name}
          </Text>
          {pin.status === 'verified' && (
            <View role="img" aria-label={t('common:verified')}>
              <Icon name="checkmark-circle" size={16} color="cyan" />
            </View>
          )}
        </View>
        <Text variant="small" color="secondary" numberOfLines={1}>
          {joinDetails(
            position && formatDistance(getDistanceMeters(position, pin)),
            pin.surface && t(`common:surface.${pin.surface}`),
            pin.lit && t('card.floodlights'),
          )}
        </Text>
        <NextGameLine pin={pin} />
      </View>
    </Pressable>
  );
});

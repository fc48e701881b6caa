import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevicePosition } from '@/features/map';
import type { VenueDetail } from '@/shared/api/generated';
import { Badge, BadgeGroup, Hero, Text } from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';
import { getDistanceMeters } from '@/shared/geography';

import { PageDots, PhotoPager } from '../photos/PhotoPager';
import { VenueStatusBadge } from './VenueStatusBadge';

const MAX_DISPLAY_NAME_LENGTH = 36;

export function VenueHero({ venue }: { venue: VenueDetail }) {
  const { t } = useTranslation('venues');
  const { formatDistance } = useFormatters();
  const position = useDevicePosition();
  const [photoIndex, setPhotoIndex] = useState(0);
  const { photos } = venue;
  const details = joinDetails(
    venue.cityName,
    position && t('distanceAway', { distance: formatDistance(getDistanceMeters(position, venue)) }),
  );
  return (
    <Hero
      surface={venue.surface}
      height={photos.length > 0 ? 340 : 260}
      backdrop={photos.length > 0 && <PhotoPager photos={photos} onIndexChange={setPhotoIndex} />}
    >
      <View pointerEvents="none" className="gap-2">
        <View className="flex-row items-center justify-between">
          <BadgeGroup>
            <View className="rounded-badge bg-screen">
              <VenueStatusBadge status={venue.status} />
            </View>
            {venue.isImported && (
              <View className="rounded-badge bg-screen">
                <Badge label={t('imported')} color="violet" />
              </View>
            )}
          </BadgeGroup>
          {photos.length > 1 && <PageDots count={photos.length} index={photoIndex} />}
        </View>
        <Text
          role="heading"
          variant={venue.name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
        >
          {venue.name}
        </Text>
        {details !== '' && (
          <Text variant="small" color="secondary">
            {details}
          </Text>
        )}
      </View>
    </Hero>
  );
}

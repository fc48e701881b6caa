import { useTranslation } from 'react-i18next';

import { useDevicePosition } from '@/features/map';
import type { VenueDetail } from '@/shared/api/generated';
import { Badge, BadgeGroup, Hero, Text } from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';
import { getDistanceMeters } from '@/shared/geography';

import { VenueStatusBadge } from './VenueStatusBadge';

export function VenueHero({ venue }: { venue: VenueDetail }) {
  const { t } = useTranslation('venues');
  const { formatDistance } = useFormatters();
  const position = useDevicePosition();
  const details = joinDetails(
    venue.cityName,
    position && t('distanceAway', { distance: formatDistance(getDistanceMeters(position, venue)) }),
  );
  return (
    <Hero surface={venue.surface} photoUrl={venue.photos[0]?.url} height={260}>
      <BadgeGroup>
        <VenueStatusBadge status={venue.status} />
        {venue.isImported && <Badge label={t('imported')} color="violet" />}
      </BadgeGroup>
      <Text role="heading" variant="display">
        {venue.name}
      </Text>
      {details !== '' && (
        <Text variant="small" color="secondary">
          {details}
        </Text>
      )}
    </Hero>
  );
}

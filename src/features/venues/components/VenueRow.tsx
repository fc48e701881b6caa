import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { VenueSearchResult } from '@/shared/api/generated';
import { Icon, ListRow, VenueImage } from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';

type VenueRowProps = {
  venue: Omit<VenueSearchResult, 'distanceMeters'> & { distanceMeters?: number | null };
  onPress?: () => void;
  trailing?: ReactNode;
};

export function VenueRow({ venue, onPress, trailing }: VenueRowProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { surface, distanceMeters } = venue;
  return (
    <ListRow
      title={venue.name}
      subtitle={joinDetails(
        surface && t(`surface.${surface}`),
        venue.cityName,
        typeof distanceMeters === 'number' && formatDistance(distanceMeters),
      )}
      leading={<VenueImage surface={surface} photoUrl={venue.thumbnailUrl} />}
      trailing={
        trailing ??
        (venue.status === 'verified' && <Icon name="checkmark-circle" size={18} color="cyan" />)
      }
      onPress={onPress}
    />
  );
}

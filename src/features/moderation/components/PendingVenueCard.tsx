import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { VenueMapSnapshot } from '@/features/venues';
import type { PendingVenue } from '@/shared/api/generated';
import { Card, Icon, Text, VenueImage } from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';

import { VenueDecisionButtons } from './VenueDecisionButtons';
import { VenueHeading } from './VenueHeading';

export function PendingVenueCard({ venue }: { venue: PendingVenue }) {
  const { t } = useTranslation(['moderation', 'common']);
  const { formatDistance, formatRelativeTime } = useFormatters();
  const navigation = useNavigation();
  const details = joinDetails(
    venue.surface && t(`common:surface.${venue.surface}`),
    venue.cityName,
  );
  const byline = joinDetails(
    t('byPlayer', { name: venue.creatorName || t('common:formerPlayer') }),
    formatRelativeTime(venue.createdAt),
  );
  return (
    <Card padding="compact" accessibilityLabel={venue.name} className="gap-3">
      <VenueMapSnapshot venue={venue} neighbors={venue.nearbyVenues} />
      <VenueHeading
        venue={venue}
        details={details}
        byline={byline}
        onPress={() => navigation.navigate('ModerateVenue', { venueId: venue.id })}
      />
      {venue.photos.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2"
        >
          {venue.photos.map((photo) => (
            <VenueImage
              key={photo.id}
              surface={venue.surface}
              photoUrl={photo.thumbnailUrl}
              className="h-24 w-36 rounded-control"
            />
          ))}
        </ScrollView>
      )}
      {venue.nearbyVenues
        .filter((neighbor) => neighbor.isDuplicate)
        .map(({ id, name, distanceMeters }) => (
          <View key={id} className="flex-row items-center gap-2">
            <Icon name="copy-outline" size={16} color="warning" />
            <Text variant="small" color="warning" className="flex-1">
              {t('pending.duplicate', { name, distance: formatDistance(distanceMeters) })}
            </Text>
          </View>
        ))}
      <VenueDecisionButtons venue={venue} />
    </Card>
  );
}

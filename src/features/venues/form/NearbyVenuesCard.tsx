import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NearbyVenue } from '@/shared/api/generated';
import { Button, Icon, ListRow, Text, VenueImage } from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';
import { colors, getTint } from '@/shared/theme';

const MAX_ROW_COUNT = 3;
const WARNING_STYLE = {
  backgroundColor: getTint('warning', 0.08),
  borderColor: getTint('warning', 0.35),
};
const NEUTRAL_STYLE = { backgroundColor: colors.card, borderColor: colors.card };

/** Warns of likely duplicates, or else lists the venues close to the pin. */
export function NearbyVenuesCard({ venues }: { venues: NearbyVenue[] }) {
  const { t } = useTranslation('venues');
  const { formatDistance } = useFormatters();
  const navigation = useNavigation();
  if (venues.length === 0) return null;

  const duplicates = venues.filter((venue) => venue.isDuplicate);
  const isWarning = duplicates.length > 0;
  const color = isWarning ? 'warning' : 'secondary';
  return (
    <View
      className="gap-1 rounded-card border px-3 pb-1.5 pt-3"
      style={isWarning ? WARNING_STYLE : NEUTRAL_STYLE}
    >
      <View className="flex-row items-center gap-2">
        <Icon name={isWarning ? 'alert-circle' : 'location-outline'} size={18} color={color} />
        <Text
          role={isWarning ? 'alert' : undefined}
          variant="small"
          weight="semibold"
          color={color}
          className="flex-1"
        >
          {t(isWarning ? 'nearby.duplicate' : 'nearby.title')}
        </Text>
      </View>
      {(isWarning ? duplicates : venues).slice(0, MAX_ROW_COUNT).map((venue) => (
        <ListRow
          key={venue.id}
          title={venue.name}
          subtitle={joinDetails(
            t('distanceAway', { distance: formatDistance(venue.distanceMeters) }),
            venue.status === 'pending' && t('status.pending'),
          )}
          leading={<VenueImage surface={venue.surface} photoUrl={venue.thumbnailUrl} />}
          trailing={
            <Button
              label={t('nearby.open')}
              accessibilityLabel={t('nearby.openVenue', { name: venue.name })}
              variant="secondary"
              size="small"
              onPress={() => navigation.navigate('VenueDetail', { venueId: venue.id })}
            />
          }
        />
      ))}
    </View>
  );
}

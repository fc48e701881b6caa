import { Pressable, View } from 'react-native';

import { VenueStatusBadge } from '@/features/venues';
import type { VenueSummary } from '@/shared/api/generated';
import { Icon, Text, VenueImage } from '@/shared/components';

type VenueHeadingProps = {
  venue: VenueSummary;
  details: string;
  byline?: string;
  onPress: () => void;
};

export function VenueHeading({ venue, details, byline, onPress }: VenueHeadingProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 active:opacity-70"
    >
      <VenueImage
        surface={venue.surface}
        photoUrl={venue.thumbnailUrl}
        className="h-14 w-14 rounded-control"
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="semibold" numberOfLines={2} className="shrink">
            {venue.name}
          </Text>
          <VenueStatusBadge status={venue.status} />
        </View>
        {[details, byline].filter(Boolean).map((line) => (
          <Text key={line} variant="small" color="secondary">
            {line}
          </Text>
        ))}
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Pressable>
  );
}

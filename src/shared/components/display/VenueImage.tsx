import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { PitchArt, type PitchSurface } from './PitchArt';

export type VenueImageProps = {
  surface?: PitchSurface | null;
  photoUrl?: string | null;
  /** Size and radius classes. The default is a 48-point thumbnail. */
  className?: string;
};

/** The venue's photo over a drawn pitch, which remains if there is none or it does not load. */
export function VenueImage({
  surface,
  photoUrl,
  className = 'h-12 w-12 rounded-control',
}: VenueImageProps) {
  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <PitchArt surface={surface} />
      {photoUrl ? (
        <Image
          source={photoUrl}
          recyclingKey={photoUrl}
          transition={200}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import type { VenuePin } from '@/shared/api/generated';
import { ListCell } from '@/shared/components';
import { sizes } from '@/shared/theme';

import { VenueCard } from './VenueCard';

const CARD_GAP = 8;

type VenueCarouselProps = {
  pins: VenuePin[];
  width: number;
  selectedIndex: number;
  onSelect: (venueId: string) => void;
  onPress: (venueId: string) => void;
};

/** The venues in view, one card at a time, with the edge of the next one showing. */
export function VenueCarousel({
  pins,
  width,
  selectedIndex,
  onSelect,
  onPress,
}: VenueCarouselProps) {
  const { t } = useTranslation('map');
  const listRef = useRef<FlashListRef<VenuePin>>(null);
  const pageWidth = width - 2 * sizes.gutter + CARD_GAP;

  const scrollToSelection = useEffectEvent(() =>
    listRef.current?.scrollToOffset({ offset: selectedIndex * pageWidth, animated: false }),
  );
  const venueIds = pins.map((pin) => pin.id).join();
  useEffect(() => scrollToSelection(), [venueIds]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const pin = pins[Math.round(nativeEvent.contentOffset.x / pageWidth)];
    if (pin && pin !== pins[selectedIndex]) onSelect(pin.id);
  }

  return (
    <View role="group" aria-label={t('venuesInView')}>
      <FlashList
        CellRendererComponent={ListCell}
        ref={listRef}
        horizontal
        data={pins}
        keyExtractor={(pin) => pin.id}
        renderItem={({ item }) => (
          <View style={{ width: pageWidth, paddingHorizontal: CARD_GAP / 2 }}>
            <VenueCard pin={item} onPress={onPress} />
          </View>
        )}
        snapToInterval={pageWidth}
        decelerationRate="fast"
        disableIntervalMomentum
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: sizes.gutter - CARD_GAP / 2 }}
        onScroll={handleScroll}
      />
    </View>
  );
}

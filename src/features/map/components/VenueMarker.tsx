import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import { Icon, Text } from '@/shared/components';
import { useFormatters } from '@/shared/format';
import { getTint, sizes } from '@/shared/theme';

import type { PinShape } from '../declutterMarkers';
import { markerImages } from './markerImages';

const APPEARANCES = {
  selected: {
    className: 'h-9 border-white bg-white',
    icon: 'onAccent',
    text: 'onAccent',
    zIndex: 6,
  },
  today: {
    className: 'h-[30px] border-lime bg-lime',
    icon: 'onAccent',
    text: 'onAccent',
    zIndex: 5,
  },
  pending: {
    className: 'h-[30px] border-warning bg-card',
    icon: 'warning',
    text: 'warning',
    zIndex: 5,
  },
  week: { className: 'h-7 border-track bg-card', icon: 'lime', text: 'primary', zIndex: 3 },
} as const;

const PILL_BASE_WIDTH = 48;
const MAX_CHARACTER_WIDTH = 11;
const PILL_SHADOW = { boxShadow: `0 2px 5px ${getTint('black', 0.5)}` };

type VenueMarkerProps = {
  venueId: string;
  name: string;
  lat: number;
  lng: number;
  nextGameStart: string | null;
  shape: PinShape;
  isPending: boolean;
  isSelected: boolean;
  onPress: (venueId: string) => void;
};

/** Its props are primitives, so that a response with the same venue does not re-render it. */
export const VenueMarker = memo(function VenueMarker({
  venueId,
  name,
  lat,
  lng,
  nextGameStart,
  shape,
  isPending,
  isSelected,
  onPress,
}: VenueMarkerProps) {
  const { t } = useTranslation('map');
  const { formatTime, formatWeekday, formatDayAndTime } = useFormatters();
  const { Marker } = useAdapters().map;
  const accessibilityLabel = nextGameStart
    ? t('pinWithGame', { name, time: formatDayAndTime(nextGameStart) })
    : name;
  const markerProps = { lat, lng, accessibilityLabel, onPress: () => onPress(venueId) };

  if (!isSelected && !isPending && (shape === 'ball' || shape === 'dot')) {
    return <Marker key={shape} {...markerProps} {...markerImages[shape]} />;
  }

  function getLabel(): string {
    if (isPending) return t('card.pending');
    if (nextGameStart && shape === 'today') return formatTime(nextGameStart);
    return nextGameStart && shape === 'week' ? formatWeekday(nextGameStart) : '';
  }
  function getAppearanceName(): keyof typeof APPEARANCES {
    if (isPending) return 'pending';
    if (isSelected) return 'selected';
    return shape === 'today' ? 'today' : 'week';
  }
  const label = getLabel();
  const appearanceName = getAppearanceName();
  const appearance = APPEARANCES[appearanceName];

  return (
    <Marker
      key={`${appearanceName}:${label}`}
      {...markerProps}
      width={PILL_BASE_WIDTH + label.length * MAX_CHARACTER_WIDTH}
      height={sizes.control}
      zIndex={appearance.zIndex}
    >
      <View className="flex-1 items-center justify-center">
        <View
          className={`flex-row items-center gap-1 rounded-full border ${appearance.className} ${label ? 'pl-1.5 pr-2.5' : 'px-2'}`}
          style={PILL_SHADOW}
        >
          <Icon name="football" size={isSelected ? 18 : 15} color={appearance.icon} />
          {label !== '' && (
            <Text
              variant={isSelected ? 'small' : 'caption'}
              weight="bold"
              color={appearance.text}
              allowFontScaling={false}
              isTabular
            >
              {label}
            </Text>
          )}
        </View>
      </View>
    </Marker>
  );
});

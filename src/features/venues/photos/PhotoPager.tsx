import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { UploadedPhoto } from '@/shared/api/generated';

type PhotoPagerProps = { photos: UploadedPhoto[]; onIndexChange: (index: number) => void };

/** Photos that fill the parent, one per swipe. */
export function PhotoPager({ photos, onIndexChange }: PhotoPagerProps) {
  const { t } = useTranslation('venues');
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View
      className="absolute inset-0"
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          onIndexChange(Math.round(nativeEvent.contentOffset.x / size.width))
        }
      >
        {photos.map((photo, index) => (
          <Image
            key={photo.id}
            accessible
            accessibilityLabel={t('photos.label', { number: index + 1, total: photos.length })}
            source={photo.url}
            placeholder={photo.thumbnailUrl}
            placeholderContentFit="cover"
            transition={200}
            style={size}
          />
        ))}
      </ScrollView>
    </View>
  );
}

export function PageDots({ count, index }: { count: number; index: number }) {
  return (
    <View aria-hidden className="flex-row items-center gap-1.5">
      {Array.from({ length: count }, (_, dotIndex) => (
        <View
          key={dotIndex}
          className={`h-1.5 rounded-full bg-white ${dotIndex === index ? 'w-4 opacity-100' : 'w-1.5 opacity-40'}`}
        />
      ))}
    </View>
  );
}

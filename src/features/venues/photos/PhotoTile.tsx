import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/shared/components';
import { getTint } from '@/shared/theme';

const TILE_CLASSES = 'aspect-square w-[31.3%] overflow-hidden rounded-control';
const DIMMED_STYLE = { backgroundColor: getTint('screen', 0.65) };

type PhotoTileProps = {
  uri: string;
  /** Counted from 1, for the accessibility labels. */
  number: number;
  /** From 0 to 1, while uploading. */
  progress?: number;
  /** Given after a failed upload. */
  onRetry?: () => void;
  onRemove: () => void;
};

export function PhotoTile({ uri, number, progress, onRetry, onRemove }: PhotoTileProps) {
  const { t } = useTranslation(['venues', 'common']);
  return (
    <View className={`${TILE_CLASSES} bg-control`}>
      <Image source={uri} style={StyleSheet.absoluteFill} />
      {progress !== undefined && (
        <View
          role="progressbar"
          aria-label={t('photos.uploading', { number })}
          aria-valuenow={Math.round(progress * 100)}
          className="absolute inset-0 justify-end p-3"
          style={DIMMED_STYLE}
        >
          <View className="h-1 rounded-full bg-track">
            <View className="h-1 rounded-full bg-lime" style={{ width: `${progress * 100}%` }} />
          </View>
        </View>
      )}
      {onRetry && (
        <Pressable
          role="button"
          aria-label={t('photos.retry', { number })}
          onPress={onRetry}
          className="absolute inset-0 items-center justify-end gap-0.5 rounded-control border border-errorText p-2 active:opacity-70"
          style={DIMMED_STYLE}
        >
          <Icon name="refresh" size={24} color="errorText" />
          <Text variant="caption" weight="semibold" className="text-center">
            {t('common:actions.retry')}
          </Text>
        </Pressable>
      )}
      <Pressable
        role="button"
        aria-label={t('photos.remove', { number })}
        onPress={onRemove}
        className="absolute right-0 top-0 h-touch w-touch items-end p-1.5 active:opacity-70"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-screen">
          <Icon name="close" size={15} />
        </View>
      </Pressable>
    </View>
  );
}

export function AddPhotoTile({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('venues');
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${TILE_CLASSES} items-center justify-center gap-1 border border-dashed border-track bg-card px-1 active:opacity-70`}
    >
      <Icon name="camera-outline" size={24} color="lime" />
      <Text variant="caption" weight="medium" className="text-center">
        {t('photos.add')}
      </Text>
    </Pressable>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PickedImage } from '@/adapters';
import { useGetServerConfigQuery, type UploadedPhoto } from '@/shared/api/generated';
import { Field } from '@/shared/components';
import { translateError } from '@/shared/i18n';
import { PhotoSourceSheet, type PhotoUpload } from '@/shared/photos';

import { MAX_PHOTO_COUNT } from '../form/venueForm';
import { AddPhotoTile, PhotoTile } from './PhotoTile';

type PhotosFieldProps = {
  /** Photos that the venue already has. */
  savedPhotos?: UploadedPhoto[];
  onRemoveSaved?: (photo: UploadedPhoto) => void;
  uploads: PhotoUpload[];
  onAdd: (image: PickedImage) => unknown;
  onRetry: (image: PickedImage) => unknown;
  onRemove: (image: PickedImage) => void;
};

/** A grid of photos with their upload states. Absent on a server without a photo store. */
export function PhotosField({
  savedPhotos = [],
  onRemoveSaved,
  uploads,
  onAdd,
  onRetry,
  onRemove,
}: PhotosFieldProps) {
  const { t } = useTranslation('venues');
  const { data: config } = useGetServerConfigQuery();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  if (config?.isPhotosEnabled === false) return null;

  const photoCount = savedPhotos.length + uploads.length;
  const firstError = uploads.find((upload) => upload.error)?.error;
  return (
    <Field
      label={t('photos.title')}
      // A merge can leave a venue with more than MAX_PHOTO_COUNT photos.
      detail={
        photoCount > MAX_PHOTO_COUNT
          ? String(photoCount)
          : t('photos.count', { number: photoCount, total: MAX_PHOTO_COUNT })
      }
      hint={photoCount > 1 ? t('photos.hint') : undefined}
      error={firstError ? translateError(firstError) : undefined}
    >
      <View className="flex-row flex-wrap gap-2">
        {savedPhotos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            uri={photo.thumbnailUrl}
            number={index + 1}
            onRemove={() => onRemoveSaved?.(photo)}
          />
        ))}
        {uploads.map(({ image, photo, progress, error }, index) => (
          <PhotoTile
            key={image.uri}
            uri={image.uri}
            number={savedPhotos.length + index + 1}
            progress={photo || error ? undefined : progress}
            onRetry={error ? () => onRetry(image) : undefined}
            onRemove={() => onRemove(image)}
          />
        ))}
        {photoCount < MAX_PHOTO_COUNT && (
          <AddPhotoTile onPress={() => setIsSourceSheetOpen(true)} />
        )}
      </View>
      <PhotoSourceSheet
        isOpen={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
        selectionLimit={MAX_PHOTO_COUNT - photoCount}
        onPick={(images) => images.forEach((image) => onAdd(image))}
      />
    </Field>
  );
}

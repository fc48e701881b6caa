import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters, type ImagePickerOptions, type PickedImage } from '@/adapters';
import { ListRow, Notice, Sheet, showErrorMessage, TextButton } from '@/shared/components';

type PhotoSourceSheetProps = Omit<ImagePickerOptions, 'source'> & {
  isOpen: boolean;
  onClose: () => void;
  /** Called after `onClose`, with at least one image. */
  onPick: (images: PickedImage[]) => void;
  /** Further `ListRow`s, such as one that removes the current photo. */
  children?: ReactNode;
};

/** Offers the camera and the library. */
export function PhotoSourceSheet({
  isOpen,
  onClose,
  onPick,
  children,
  ...pickerOptions
}: PhotoSourceSheetProps) {
  const { t } = useTranslation('venues');
  const { imagePicker, linking } = useAdapters();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pickImages(source: ImagePickerOptions['source']) {
    const result = await imagePicker.pickImages({ source, ...pickerOptions }).catch(() => null);
    setIsCameraDenied(result?.status === 'denied');
    if (result === null) showErrorMessage(t('photos.unreadable'));
    if (result?.status !== 'picked') return;
    onClose();
    onPick(result.images);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('photos.add')}>
      <View>
        <ListRow
          icon="camera-outline"
          title={t('photos.camera')}
          onPress={() => pickImages('camera')}
        />
        <ListRow
          icon="images-outline"
          title={t('photos.library')}
          onPress={() => pickImages('library')}
        />
        {children}
      </View>
      {isCameraDenied && (
        <Notice
          tone="warning"
          message={t('photos.cameraDenied')}
          trailing={
            <TextButton
              label={t('photos.openSettings')}
              color="primary"
              onPress={() => void linking.openSettings()}
            />
          }
        />
      )}
    </Sheet>
  );
}

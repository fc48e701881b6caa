import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { PickedImage } from '@/adapters';
import {
  useDeleteProfilePhotoMutation,
  useGetMeQuery,
  useGetServerConfigQuery,
  useSetProfilePhotoMutation,
} from '@/shared/api/generated';
import { Avatar, Icon, ListRow, showError, Text } from '@/shared/components';
import { useFormatters } from '@/shared/format';
import { PhotoSourceSheet, usePhotoUploads } from '@/shared/photos';
import { getTint } from '@/shared/theme';

const SIZE = 74;

/** Sets the profile photo as soon as one is picked, apart from the form around it. */
export function ProfilePhotoButton() {
  const { t } = useTranslation('profile');
  const { formatPercent } = useFormatters();
  const { data: me } = useGetMeQuery();
  const { data: config } = useGetServerConfigQuery();
  const { uploads, startUpload, retryUpload, removeUpload } = usePhotoUploads();
  const [setProfilePhoto] = useSetProfilePhotoMutation();
  const [deleteProfilePhoto] = useDeleteProfilePhotoMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const upload = uploads.at(-1);
  const uploadError = upload?.error;
  const isUploading = upload !== undefined && uploadError === undefined;
  const photoUrl = isUploading ? upload.image.uri : me?.photoUrl;

  useEffect(() => {
    if (uploadError) showError(uploadError);
  }, [uploadError]);

  async function savePhoto(image: PickedImage, uploadImage: typeof startUpload) {
    setIsSheetOpen(false);
    const photo = await uploadImage(image);
    if (photo === undefined) return;
    await setProfilePhoto({ profilePhotoUpdate: { photoId: photo.id } })
      .unwrap()
      .catch(showError);
    removeUpload(image);
  }

  function replacePhoto([image]: PickedImage[]) {
    if (upload) removeUpload(upload.image);
    if (image) void savePhoto(image, startUpload);
  }

  function removePhoto() {
    setIsSheetOpen(false);
    deleteProfilePhoto().unwrap().catch(showError);
  }

  if (config?.isPhotosEnabled === false) return null;
  return (
    <>
      <Pressable
        role="button"
        aria-label={t(photoUrl ? 'photo.change' : 'photo.add')}
        aria-busy={isUploading}
        disabled={isUploading}
        onPress={() => setIsSheetOpen(true)}
        className="active:opacity-70"
        style={{ width: SIZE, height: SIZE }}
      >
        {photoUrl ? (
          <Avatar name={me?.displayName ?? ''} photoUrl={photoUrl} size={SIZE} />
        ) : (
          <View className="flex-1 items-center justify-center rounded-full border border-dashed border-disabled bg-card">
            <Icon name="camera-outline" size={26} color="lime" />
          </View>
        )}
        {isUploading && (
          <View
            className="absolute inset-0 items-center justify-center rounded-full"
            style={{ backgroundColor: getTint('screen', 0.65) }}
          >
            <Text variant="small" weight="semibold" isTabular>
              {formatPercent(upload.progress)}
            </Text>
          </View>
        )}
        {!isUploading && Boolean(photoUrl || uploadError) && (
          <View className="absolute -bottom-1 -right-1 h-8 w-8 items-center justify-center rounded-full border-2 border-screen bg-control">
            <Icon
              name={uploadError ? 'alert' : 'camera'}
              size={16}
              color={uploadError ? 'errorText' : 'lime'}
            />
          </View>
        )}
      </Pressable>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        selectionLimit={1}
        isSquare
        onPick={replacePhoto}
      >
        {upload && (
          <ListRow
            icon="refresh"
            title={t('photo.retry')}
            hasChevron={false}
            onPress={() => savePhoto(upload.image, retryUpload)}
          />
        )}
        {me?.photoUrl ? (
          <ListRow
            icon="trash-outline"
            title={t('photo.remove')}
            hasChevron={false}
            isDestructive
            onPress={removePhoto}
          />
        ) : null}
      </PhotoSourceSheet>
    </>
  );
}

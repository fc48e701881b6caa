import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UploadedPhoto, VenueDetail } from '@/shared/api/generated';
import { Button, ConfirmSheet, Sheet, showError, Text } from '@/shared/components';
import { usePhotoUploads } from '@/shared/photos';

import { venuesApi } from '../api';
import { PhotosField } from './PhotosField';
import { getUploadedPhotoIds, useSubmitDisabledReason } from './useSubmitDisabledReason';

type VenuePhotosSheetProps = { venue: VenueDetail; isOpen: boolean; onClose: () => void };

/** Adds and removes a venue's photos. Unsaved uploads are still there when it is opened again. */
export function VenuePhotosSheet({ venue, isOpen, onClose }: VenuePhotosSheetProps) {
  const { t } = useTranslation(['venues', 'common']);
  const { uploads, startUpload, retryUpload, removeUpload } = usePhotoUploads();
  const disabledReason = useSubmitDisabledReason(uploads);
  const [photoToRemove, setPhotoToRemove] = useState<UploadedPhoto | null>(null);
  const [addVenuePhotos] = venuesApi.useAddVenuePhotosMutation();
  const [removeVenuePhoto] = venuesApi.useRemoveVenuePhotoMutation();
  const [moderateVenuePhoto] = venuesApi.useModerateVenuePhotoMutation();

  async function saveUploads() {
    const venuePhotoAddition = { photoIds: getUploadedPhotoIds(uploads) };
    const { error } = await addVenuePhotos({ venueId: venue.id, venuePhotoAddition });
    if (error) return showError(error);
    uploads.forEach(({ image }) => removeUpload(image));
    onClose();
  }

  async function removePhoto() {
    if (!photoToRemove) return;
    const sendRemoval = venue.viewer.canModerate ? moderateVenuePhoto : removeVenuePhoto;
    const { error } = await sendRemoval({ venueId: venue.id, photoId: photoToRemove.id });
    if (error) showError(error);
    else setPhotoToRemove(null);
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title={t('photos.manage')}>
        <PhotosField
          savedPhotos={venue.photos}
          onRemoveSaved={setPhotoToRemove}
          uploads={uploads}
          onAdd={startUpload}
          onRetry={retryUpload}
          onRemove={removeUpload}
        />
        {disabledReason && (
          <Text variant="small" color="secondary" className="text-center">
            {disabledReason}
          </Text>
        )}
        {uploads.length > 0 ? (
          <Button
            label={t('common:actions.save')}
            isDisabled={disabledReason !== null}
            onPress={saveUploads}
          />
        ) : (
          <Button label={t('common:actions.done')} variant="secondary" onPress={onClose} />
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={photoToRemove !== null}
        onClose={() => setPhotoToRemove(null)}
        title={t('photos.removeTitle')}
        message={t('photos.removeMessage')}
        confirmLabel={t('photos.removeConfirm')}
        onConfirm={removePhoto}
        isDestructive
      />
    </>
  );
}

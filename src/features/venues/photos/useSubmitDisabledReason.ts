import { useTranslation } from 'react-i18next';

import type { PhotoUpload } from '@/shared/photos';
import { useIsOnline } from '@/state';

/** Return the reason that a form with these uploads cannot be submitted now, or null. */
export function useSubmitDisabledReason(uploads: PhotoUpload[]): string | null {
  const { t } = useTranslation(['venues', 'common']);
  const isOnline = useIsOnline();
  if (!isOnline) return t('common:offline.actionDisabled');
  if (uploads.some((upload) => upload.error)) return t('photos.failedNote');
  return uploads.some((upload) => !upload.photo) ? t('photos.uploadingNote') : null;
}

export function getUploadedPhotoIds(uploads: PhotoUpload[]): string[] {
  return uploads.flatMap(({ photo }) => (photo ? [photo.id] : []));
}

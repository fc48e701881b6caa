import { useState } from 'react';

import type { PickedImage } from '@/adapters';
import type { UploadedPhoto } from '@/shared/api/generated';

import { photosApi } from './api';

export type PhotoUpload = {
  image: PickedImage;
  /** From 0 to 1. */
  progress: number;
  /** Set once the upload has succeeded. */
  photo?: UploadedPhoto;
  /** Set while the last attempt has failed. */
  error?: unknown;
};

/** Upload picked images at once, and keep each one's progress and result. */
export function usePhotoUploads() {
  const [uploadPhotoFile] = photosApi.useUploadPhotoFileMutation();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);

  function updateUpload(updatedUpload: PhotoUpload) {
    setUploads((current) =>
      current.map((upload) => (upload.image === updatedUpload.image ? updatedUpload : upload)),
    );
  }

  /** Resolves to the stored photo, or to undefined after a failure. */
  async function retryUpload(image: PickedImage): Promise<UploadedPhoto | undefined> {
    let isSettled = false;
    updateUpload({ image, progress: 0 });
    const { data: photo, error } = await uploadPhotoFile({
      filePart: image.filePart,
      // axios throttles progress events, so the last one can follow the response.
      onProgress: (progress) => !isSettled && updateUpload({ image, progress }),
    });
    isSettled = true;
    updateUpload({ image, progress: 1, photo, error });
    return photo;
  }

  function startUpload(image: PickedImage): Promise<UploadedPhoto | undefined> {
    setUploads((current) => [...current, { image, progress: 0 }]);
    return retryUpload(image);
  }

  function removeUpload(image: PickedImage) {
    setUploads((current) => current.filter((upload) => upload.image !== image));
  }

  return { uploads, startUpload, retryUpload, removeUpload };
}

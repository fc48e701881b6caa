import { api, type UploadedPhoto } from '@/shared/api/generated';

const UPLOAD_TIMEOUT_MS = 120_000;

type PhotoFileUpload = { filePart: Blob; onProgress: (ratio: number) => void };

// The generated `uploadPhoto` would send a plain object, not a multipart body.
export const photosApi = api.injectEndpoints({
  overrideExisting: true,
  endpoints: (build) => ({
    uploadPhotoFile: build.mutation<UploadedPhoto, PhotoFileUpload>({
      query: ({ filePart, onProgress }) => {
        const body = new FormData();
        body.append('file', filePart);
        return {
          url: '/api/v1/photos',
          method: 'POST',
          body,
          // axios would otherwise label the body as URL-encoded on Android.
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        };
      },
    }),
  }),
});

export { PhotoSourceSheet } from './PhotoSourceSheet';
export { usePhotoUploads, type PhotoUpload } from './usePhotoUploads';

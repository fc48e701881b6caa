import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { ImagePickerAdapter, PickedImage } from '../types';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

async function resizeToJpeg({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<PickedImage> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  // React Native's FormData takes this object in place of a Blob.
  const filePart = { uri: jpeg.uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
  return { uri: jpeg.uri, filePart };
}

export const imagePicker: ImagePickerAdapter = {
  async pickImages({ source, selectionLimit, isSquare = false }) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const result = await launchPicker({
      mediaTypes: 'images',
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
      allowsEditing: isSquare && selectionLimit === 1,
      aspect: [1, 1],
    });
    if (result.canceled) return { status: 'cancelled' };

    // One at a time: each decoded photo takes tens of megabytes.
    const images: PickedImage[] = [];
    for (const asset of result.assets.slice(0, selectionLimit)) {
      images.push(await resizeToJpeg(asset));
    }
    return { status: 'picked', images };
  },
};

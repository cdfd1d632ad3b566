import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { AppError } from '../store/errors.js';

const JPEG_QUALITY = 0.85;

function getPickedImages(result) {
  return (result?.assets ?? []).map(({ uri, fileName, width, height }) => ({ uri, name: fileName, width, height }));
}

/** Each pick resolves to an empty array if the user cancels. */
export const pickers = {
  /** Resolves to `{ uri, name, mime }` for each file. Read the size with `files.getFileSize`. */
  async pickFiles({ isMultiple = false } = {}) {
    const { assets } = await getDocumentAsync({ multiple: isMultiple, base64: false });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, name, mime: mimeType }));
  },

  /** `source` is 'camera' or 'gallery'. Resolves to `{ uri, name, width, height }`; pass each to encodeJpeg. */
  async pickImages({ source, maxCount = 1 }) {
    const options = { mediaTypes: ['images'], allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
    if (source === 'gallery') return getPickedImages(await launchImageLibraryAsync(options));
    if (!(await requestCameraPermissionsAsync()).granted) throw new AppError('camera-denied');
    return getPickedImages(await launchCameraAsync(options));
  },

  /** Resolves to the images of a pick during which Android destroyed the app's activity. */
  getInterruptedImages: async () => getPickedImages(await getPendingResultAsync()),

  /** Re-encoding applies the EXIF orientation, converts HEIC and drops all metadata, GPS included. */
  async encodeJpeg({ uri }, { maxDimension, includesBase64 = false }) {
    let image = await ImageManipulator.manipulate(uri).renderAsync();
    if (Math.max(image.width, image.height) > maxDimension) {
      const size = image.width > image.height ? { width: maxDimension } : { height: maxDimension };
      image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
    }
    return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: includesBase64 });
  },
};

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { LIMITS } from 'kiezrun-functions/domain/limits';

const PHOTO_SIZE_PIXELS = 160;
const JPEG_QUALITIES = [0.8, 0.5, 0.2];

function renderSquareThumbnail({ uri, width, height }) {
  const sideLength = Math.min(width, height);
  return ImageManipulator.manipulate(uri)
    .crop({
      originX: Math.floor((width - sideLength) / 2),
      originY: Math.floor((height - sideLength) / 2),
      width: sideLength,
      height: sideLength,
    })
    .resize({ width: PHOTO_SIZE_PIXELS, height: PHOTO_SIZE_PIXELS })
    .renderAsync();
}

/** Encodes `image` at the best quality that fits the limit. Re-encoding drops the EXIF location. */
async function encodeDataUri(image) {
  for (const compress of JPEG_QUALITIES) {
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    const dataUri = `data:image/jpeg;base64,${base64}`;
    if (dataUri.length <= LIMITS.photoUrl.max) return dataUri;
  }
  throw new Error(`The encoded photo exceeds ${LIMITS.photoUrl.max} characters`);
}

export const photoPicker = {
  /** Opens the system's photo picker. Resolves to a JPEG data URI, or to null if cancelled. */
  async pickPhoto() {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsEditing: true,
      aspect: [1, 1],
    });
    return canceled ? null : encodeDataUri(await renderSquareThumbnail(assets[0]));
  },
};

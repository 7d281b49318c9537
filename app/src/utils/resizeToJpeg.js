import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// A JPEG of this size and quality stays far below the server's MAX_PHOTO_BYTES.
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Resolves to the URI of a JPEG copy of a picked image, which may be a full-size HEIC. */
export async function resizeToJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return jpeg.uri;
}

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// A JPEG of this size and quality stays far below the server's MAX_PHOTO_BYTES.
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Resolves to the URI of a JPEG copy of a picked image, which may be a full-size HEIC. */
export async function resizeToJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  // The picker reports a size of 0 when the system omits it, so the decoded image is measured.
  const originalImage = await context.renderAsync();
  const { width, height } = originalImage;
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  originalImage.release();
  image.release();
  return jpeg.uri;
}

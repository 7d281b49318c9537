import { MAX_PHOTO_PIXELS } from '@milepost/rules/limits';
import { formatInteger } from '@milepost/rules/numbers';
import sharp from 'sharp';
import { ApiError } from '../http/ApiError.js';

const MAX_INPUT_SIDE_PIXELS = 20_000;
const FULL_SIDE_PIXELS = 2048;
const THUMBNAIL_SIDE_PIXELS = 400;
// The signatures of JPEG, PNG and WebP, in hexadecimal. Checking them first keeps uploads away from
// sharp's other decoders, such as SVG.
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTES = 12;

// No upload is decoded twice, so the operation cache would only hold memory.
sharp.cache(false);

function throwCorruptPhotoError() {
  throw new ApiError('PHOTO_CORRUPT', { field: 'file' });
}

function encodeJpeg(inputBuffer, sidePixels) {
  // The default, 'warning', refuses intact photos from some phone cameras.
  return sharp(inputBuffer, { failOn: 'error', autoOrient: true })
    .resize(sidePixels, sidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

/** Decodes `inputBuffer` and returns `{ full, thumb }`: upright JPEGs without metadata. */
export async function encodePhoto(inputBuffer) {
  if (!SIGNATURE_PATTERN.test(inputBuffer.toString('hex', 0, SIGNATURE_BYTES))) {
    throw new ApiError('PHOTO_FORMAT_UNSUPPORTED', { field: 'file' });
  }

  const { width, height } = await sharp(inputBuffer, { failOn: 'error', limitInputPixels: false })
    .metadata()
    .catch(throwCorruptPhotoError);
  if (width * height > MAX_PHOTO_PIXELS || Math.max(width, height) > MAX_INPUT_SIDE_PIXELS) {
    const params = {
      megapixels: MAX_PHOTO_PIXELS / 1_000_000,
      sidePixels: formatInteger(MAX_INPUT_SIDE_PIXELS),
    };
    throw new ApiError('PHOTO_DIMENSIONS_TOO_LARGE', { params, field: 'file' });
  }

  const full = await encodeJpeg(inputBuffer, FULL_SIDE_PIXELS).catch(throwCorruptPhotoError);
  return { full, thumb: await encodeJpeg(full, THUMBNAIL_SIDE_PIXELS) };
}

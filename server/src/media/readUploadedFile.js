import { MAX_PHOTO_BYTES } from '@milepost/rules/limits';
import { ApiError } from '../http/ApiError.js';

const MULTIPART_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 };
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

function createTooLargeError() {
  const params = { limitMb: MAX_PHOTO_BYTES / 1024 / 1024 };
  return new ApiError('PHOTO_TOO_LARGE', { params, field: 'file' });
}

// The multipart parser's syntax errors have no statusCode, and would be reported as a 500.
function throwMultipartError(error) {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw createTooLargeError();
  throw new ApiError('MALFORMED_REQUEST', { params: { cause: error.message } });
}

/** Returns the content of the multipart field `file` of `request`. */
export async function readUploadedFile(request) {
  const contentLength = Number(request.headers['content-length']);
  if (contentLength > MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) throw createTooLargeError();

  const part = await request.file({ limits: MULTIPART_LIMITS }).catch(throwMultipartError);
  if (part?.fieldname !== 'file') throw new ApiError('PHOTO_MISSING', { field: 'file' });
  return part.toBuffer().catch(throwMultipartError);
}

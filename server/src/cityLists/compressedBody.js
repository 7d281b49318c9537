import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import Negotiator from 'negotiator';

const compressBrotli = promisify(zlib.brotliCompress);
const compressGzip = promisify(zlib.gzip);

const ENCODINGS = ['br', 'gzip'];
// The default quality, 11, takes seconds on a large city.
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 5 } };

/**
 * Returns `{ contentHash, br, gzip }` for `list`, which must hold only public fields: it bypasses the
 * response serializer, which is much slower than JSON.stringify on a large city.
 */
export async function compressBody(list) {
  const content = Buffer.from(JSON.stringify(list));
  const [br, gzip] = await Promise.all([
    compressBrotli(content, BROTLI_OPTIONS),
    compressGzip(content),
  ]);
  return { contentHash: hash('sha256', content, 'base64url'), br, gzip };
}

/** Sends `body`, from `compressBody`, or 304 when the client already has that content. */
export function sendCompressedBody(request, reply, body) {
  reply.headers({
    etag: `W/"${body.contentHash}"`,
    'cache-control': 'no-cache',
    vary: 'Accept-Encoding',
  });
  if (request.headers['if-none-match']?.includes(body.contentHash)) return reply.status(304).send();

  reply.type('application/json; charset=utf-8');
  const encoding = new Negotiator(request.raw).encoding(ENCODINGS, { preferred: ENCODINGS });
  return encoding
    ? reply.header('content-encoding', encoding).send(body[encoding])
    : reply.send(zlib.createGunzip().end(body.gzip));
}

import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer as readToBuffer } from 'node:stream/consumers';
import zlib from 'node:zlib';
import Negotiator from 'negotiator';

const ENCODINGS = ['br', 'gzip'];
const ITEMS_PER_CHUNK = 200;
// Brotli's default quality and window cost too much time and memory on a large city.
const BROTLI_PARAMS = {
  [zlib.constants.BROTLI_PARAM_QUALITY]: 5,
  [zlib.constants.BROTLI_PARAM_LGWIN]: 18,
};

/** Yields the JSON of a list in chunks, so that a large city is never in memory as one string. */
function* serializeList({ items, ...otherFields }) {
  yield '{"items":[';
  for (let index = 0; index < items.length; index += ITEMS_PER_CHUNK) {
    const elements = JSON.stringify(items.slice(index, index + ITEMS_PER_CHUNK)).slice(1, -1);
    yield index === 0 ? elements : `,${elements}`;
  }
  yield `],${JSON.stringify(otherFields).slice(1)}`;
}

/**
 * Returns `{ contentHash, br, gzip }` for `list`, which is `{ items, nextCursor, … }`. It must hold
 * only public fields, because it bypasses the response serializer.
 */
export async function compressBody(list) {
  const json = Readable.from(serializeList(list), { objectMode: false });
  const [digest, br, gzip] = await Promise.all([
    readToBuffer(json.pipe(createHash('sha256'))),
    readToBuffer(json.pipe(zlib.createBrotliCompress({ params: BROTLI_PARAMS }))),
    readToBuffer(json.pipe(zlib.createGzip())),
  ]);
  return { contentHash: digest.toString('base64url'), br, gzip };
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

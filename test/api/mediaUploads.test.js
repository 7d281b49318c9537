import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { crc32 } from 'node:zlib';
import { MAX_PHOTO_BYTES } from '@milepost/rules/limits';
import sharp from 'sharp';
import { expectError, expectSuccess } from '../support/apiClient.js';
import { buildUploadForm, createJpegBuffer, registerAccount } from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const UPLOAD_PATH = '/media?purpose=photo';
const PART_HEADER = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

const testServer = await startTestServer();
after(testServer.stopServer);
const merchant = await registerAccount(testServer, 'merchant');

function createImage(overrides) {
  return sharp({
    create: { width: 64, height: 48, channels: 3, background: 'teal', ...overrides },
  });
}

/** Returns a small PNG whose header claims `width` × `height` pixels. */
async function createPngClaimingSize(width, height) {
  const pngBuffer = await createImage().png().toBuffer();
  pngBuffer.writeUInt32BE(width, 16);
  pngBuffer.writeUInt32BE(height, 20);
  pngBuffer.writeUInt32BE(crc32(pngBuffer.subarray(12, 29)), 29);
  return pngBuffer;
}

function uploadFile(fileBuffer, fileName) {
  return merchant.api.post(UPLOAD_PATH, buildUploadForm(fileBuffer, fileName));
}

async function uploadAndDownload(fileBuffer, size = 'full') {
  const { key } = await expectSuccess(uploadFile(fileBuffer));
  return sharp(await expectSuccess(testServer.api.get(`/media/${key}?size=${size}`)));
}

for (const format of ['jpeg', 'png', 'webp']) {
  test(`a ${format} upload is stored as JPEG`, async () => {
    const photo = await uploadAndDownload(await createImage().toFormat(format).toBuffer());
    assert.equal((await photo.metadata()).format, 'jpeg');
  });

  test(`a truncated ${format} is refused`, async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 30 };
    const fileBuffer = await createImage({ width: 640, noise }).toFormat(format).toBuffer();
    await expectError(
      uploadFile(fileBuffer.subarray(0, fileBuffer.length / 2)),
      400,
      'PHOTO_CORRUPT',
    );
  });
}

test('a photo is turned upright', async () => {
  const photo = await uploadAndDownload(
    await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  const { width, height } = await photo.metadata();
  assert.deepEqual([width, height], [48, 64]);
});

test('a photo loses its EXIF position', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '22/1 32/1 0/1' } };
  const photo = await uploadAndDownload(await createImage().withExif(exif).jpeg().toBuffer());
  assert.equal((await photo.metadata()).exif, undefined);
});

test('transparent pixels become white', async () => {
  const image = createImage({ channels: 4, background: 'transparent' });
  const photo = await uploadAndDownload(await image.png().toBuffer());
  assert.deepEqual([...(await photo.raw().toBuffer()).subarray(0, 3)], [255, 255, 255]);
});

for (const [size, expectedDimensions] of [
  ['full', [2048, 1024]],
  ['thumb', [400, 200]],
]) {
  test(`a large photo is scaled to ${expectedDimensions.join(' × ')} at size ${size}`, async () => {
    const photo = await uploadAndDownload(
      await createJpegBuffer({ width: 3000, height: 1500 }),
      size,
    );
    const { width, height } = await photo.metadata();
    assert.deepEqual([width, height], expectedDimensions);
  });
}

test('a photo one pixel high is accepted', async () => {
  await expectSuccess(uploadFile(await createJpegBuffer({ width: 20_000, height: 1 })));
});

for (const [description, content] of [
  ['HEIC content', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
  ['SVG content', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['an empty file', ''],
]) {
  test(`${description} named licence.jpg is refused as an unsupported format`, async () => {
    await expectError(
      uploadFile(Buffer.from(content), 'licence.jpg'),
      400,
      'PHOTO_FORMAT_UNSUPPORTED',
    );
  });
}

for (const [width, height] of [
  [10_000, 5001],
  [100_000, 100_000],
  [1, 900_000],
]) {
  test(`a picture of ${width} × ${height} pixels is refused`, async () => {
    await expectError(
      uploadFile(await createPngClaimingSize(width, height)),
      413,
      'PHOTO_DIMENSIONS_TOO_LARGE',
    );
  });
}

test('a file of exactly 5 MB is accepted', async () => {
  await expectSuccess(uploadFile(Buffer.concat([await createJpegBuffer()], MAX_PHOTO_BYTES)));
});

for (const byteCount of [MAX_PHOTO_BYTES + 1, 4 * MAX_PHOTO_BYTES]) {
  test(`a file of ${byteCount} bytes is refused`, async () => {
    await expectError(
      uploadFile(Buffer.concat([await createJpegBuffer()], byteCount)),
      413,
      'PHOTO_TOO_LARGE',
    );
  });
}

test('a form without the file field is refused', async () => {
  const form = new FormData();
  form.append('picture', new Blob([await createJpegBuffer()]));
  await expectError(merchant.api.post(UPLOAD_PATH, form), 400, 'PHOTO_MISSING');
});

for (const [description, contentType, body] of [
  ['a JSON body', 'application/json', '{}'],
  ['a multipart body without a boundary', 'multipart/form-data', 'content'],
  ['a multipart body without parts', 'multipart/form-data; boundary=x', 'content'],
  ['an empty multipart body', 'multipart/form-data; boundary=x', ''],
  ['an unterminated multipart body', 'multipart/form-data; boundary=x', `${PART_HEADER}content`],
  [
    'a body with two files',
    'multipart/form-data; boundary=x',
    `${PART_HEADER}a\r\n${PART_HEADER}b\r\n--x--`,
  ],
]) {
  test(`${description} answers 400`, async () => {
    const response = await fetch(`${testServer.url}/api/v1${UPLOAD_PATH}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${merchant.accessToken}`, 'content-type': contentType },
      body,
    });
    assert.equal(response.status, 400);
  });
}

test('an upload needs a token', async () => {
  const form = buildUploadForm(await createJpegBuffer());
  await expectError(testServer.api.post(UPLOAD_PATH, form), 401, 'INVALID_TOKEN');
});

test('an account can attempt 300 uploads an hour', async () => {
  const { api } = await registerAccount(testServer, 'merchant');
  for (let index = 0; index < 300; index++) {
    await expectError(api.post(UPLOAD_PATH), 400, 'MALFORMED_REQUEST');
  }
  await expectError(api.post(UPLOAD_PATH), 429, 'RATE_LIMITED');
});

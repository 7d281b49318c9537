import multipart from '@fastify/multipart';
import { mediaKeySchema } from '@milepost/rules/fields/identifiers';
import { z } from 'zod';
import { authenticateRequest } from '../http/accessControl.js';
import { createRateLimiter } from '../http/rateLimiter.js';
import { getMediaOwnerId } from './mediaOwnership.js';
import { PHOTO_SIZES } from './mediaStore.js';
import { getLicencePhoto, readLicencePhoto, savePhoto } from './photos.js';
import { readUploadedFile } from './readUploadedFile.js';

const tags = ['Media'];
const UPLOAD_LIMIT = { name: 'upload', maxAttempts: 300, windowSeconds: 3600 };
const PUBLIC_CACHE_CONTROL = 'public, max-age=31536000, immutable';
const LICENCE_CACHE_CONTROL = 'private, no-store';

function sendJpeg(reply, jpegBuffer, cacheControl) {
  return reply.type('image/jpeg').header('cache-control', cacheControl).send(jpegBuffer);
}

/** A plugin of its own, so that no other route accepts multipart bodies. */
async function registerUploadRoute(api, { context }) {
  const uploadLimiter = createRateLimiter(context.db, UPLOAD_LIMIT);
  await api.register(multipart);

  api.post('/media', {
    config: { access: 'authenticated' },
    schema: {
      summary: 'Upload a JPEG, PNG or WebP photo as the multipart field "file"',
      tags,
      querystring: z.object({ purpose: z.enum(['photo', 'licence']) }),
      response: { 201: z.object({ key: z.string() }) },
    },
    handler: async (request, reply) => {
      const ownerId = getMediaOwnerId(request.actor);
      await uploadLimiter.consumeAttempt(ownerId);
      const fileBuffer = await readUploadedFile(request);
      const upload = { ownerId, purpose: request.query.purpose, fileBuffer };
      return reply.status(201).send(await savePhoto(context, upload));
    },
  });
}

export function registerMediaRoutes(api, context) {
  api.register(registerUploadRoute, { context });

  api.get('/media/:key', {
    config: { access: 'public' },
    schema: {
      summary: 'Get a photo as JPEG',
      description: 'A licence photo needs the token of its owner or of an administrator.',
      tags,
      params: z.object({ key: mediaKeySchema }),
      querystring: z.object({ size: z.enum(PHOTO_SIZES).default('full') }),
    },
    handler: async (request, reply) => {
      const { key } = request.params;
      const { size } = request.query;
      const publicJpeg = await context.media.readPhoto({ key, purpose: 'photo' }, size);
      if (publicJpeg) return sendJpeg(reply, publicJpeg, PUBLIC_CACHE_CONTROL);

      const licencePhoto = await getLicencePhoto(context, key);
      const actor = await authenticateRequest(context, request);
      const licenceJpeg = await readLicencePhoto(context, actor, licencePhoto, size);
      return sendJpeg(reply, licenceJpeg, LICENCE_CACHE_CONTROL);
    },
  });
}

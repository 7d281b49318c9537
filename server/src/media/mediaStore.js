import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const PHOTO_SIZES = ['full', 'thumb'];

/**
 * Stores each photo as PURPOSE/KEY_PREFIX/KEY.SIZE.jpg under `mediaDirectory`. The purpose is in
 * the path so that a public photo can be served without a database query.
 */
export function createMediaStore(mediaDirectory) {
  function getDirectory({ key, purpose }) {
    return path.join(mediaDirectory, purpose, key.slice(0, 2));
  }

  function getFilePath(photo, size) {
    return path.join(getDirectory(photo), `${photo.key}.${size}.jpg`);
  }

  return {
    /** `photo` is `{ key, purpose }`, and `buffersBySize` has a JPEG for each of PHOTO_SIZES. */
    async writePhoto(photo, buffersBySize) {
      await mkdir(getDirectory(photo), { recursive: true });
      await Promise.all(
        PHOTO_SIZES.map((size) =>
          writeFile(getFilePath(photo, size), buffersBySize[size], { flush: true }),
        ),
      );
    },

    /** Returns null when `photo` is not stored. */
    async readPhoto(photo, size) {
      try {
        return await readFile(getFilePath(photo, size));
      } catch (error) {
        if (error.code === 'ENOENT') return null;
        throw error;
      }
    },

    async deletePhoto(photo) {
      await Promise.all(PHOTO_SIZES.map((size) => rm(getFilePath(photo, size), { force: true })));
    },
  };
}

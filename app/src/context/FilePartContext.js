import { createContext } from 'react';

/** React Native's FormData streams a local file that is described by `{ uri, name, type }`. */
export function createNativeFilePart(uri) {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}

/** Holds `createFilePart(uri)`, which returns or resolves to the FormData value of a local JPEG. */
export const FilePartContext = createContext(createNativeFilePart);

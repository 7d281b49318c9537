/** A browser's FormData takes the content of a file, where React Native's takes its `uri`. */
export async function createBrowserFilePart(uri) {
  const response = await fetch(uri);
  return response.blob();
}

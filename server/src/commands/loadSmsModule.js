import { pathToFileURL } from 'node:url';

/** Imports the operator's SMS sender. A relative `modulePath` starts at the working directory. */
export async function loadSmsModule(modulePath) {
  // import() takes a URL, and would read the drive letter of a Windows path as a scheme.
  const { default: sms } = await import(pathToFileURL(modulePath).href).catch((error) => {
    throw new Error(`SMS_MODULE (${modulePath}) cannot be loaded: ${error.message}`);
  });
  if (typeof sms?.send !== 'function') {
    throw new Error(
      `SMS_MODULE (${modulePath}) must have the default export { async send({ phone, code, purpose }) }`,
    );
  }
  return sms;
}

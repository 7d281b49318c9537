import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';

const LOCALES_DIRECTORY = path.join(import.meta.dirname, '../../app/src/locales');

/** Returns the app's texts for `language`, by section name. */
export function readTranslations(language) {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]),
  );
}

/** Returns the app's `t` function, for tests that run in both languages. */
export function createTranslator(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: readTranslations(language) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

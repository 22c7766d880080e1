import * as en from './en/index.js';
import * as es from './es/index.js';

export const CATALOGUES = { en: { ...en }, es: { ...es } };

export const LANGUAGES = Object.keys(CATALOGUES);

/** The i18next options that app and server share. */
export const i18nOptions = {
  resources: Object.fromEntries(LANGUAGES.map((code) => [code, { translation: CATALOGUES[code] }])),
  fallbackLng: 'en',
  initAsync: false,
  // Whatever draws the text escapes it: React in the app, the template in a page or an email.
  interpolation: { escapeValue: false },
};

/** The first of these language tags ("es-MX") that has a catalogue. */
export const pickLanguage = (tags) =>
  tags
    .map((tag) => tag.trim().toLowerCase().split(/[-_]/)[0])
    .find((code) => LANGUAGES.includes(code)) ?? 'en';

/** A language tag that also says which clock its reader uses. */
export const languageTag = ({ language, hour12 }) => `${language}-u-hc-${hour12 ? 'h12' : 'h23'}`;

/** A refusal's `fields` in words. */
export const translateFields = (fields, t) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, { key, params }]) => [name, t(key, params)]),
  );

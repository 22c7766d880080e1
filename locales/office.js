// Texts that only the office's screens and the server use, kept out of what a driver downloads.
import * as en from './en/office.js';
import * as es from './es/office.js';

export const OFFICE_CATALOGUES = { en: { ...en }, es: { ...es } };

export function addOfficeTexts(i18n) {
  for (const [language, texts] of Object.entries(OFFICE_CATALOGUES))
    i18n.addResourceBundle(language, 'translation', texts);
}

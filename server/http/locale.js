import { createInstance } from 'i18next';
import { LRUCache } from 'lru-cache';
import { i18nOptions, languageTag, pickLanguage } from '../../locales/index.js';
import { addOfficeTexts } from '../../locales/office.js';

const i18n = createInstance(i18nOptions);
await i18n.init();
addOfficeTexts(i18n);

const TAG = /\b[a-z]{2,3}(-([a-z]{2}|\d{3})\b)?(-u-hc-h(12|23))?\b/g;

function readLocale(preferences) {
  const tags = preferences.toLowerCase().replaceAll('_', '-').match(TAG) ?? [];
  const language = pickLanguage(tags);
  const regional = tags.find((tag) => tag.split('-')[0] === language) ?? language;
  const { hour12 } = new Intl.DateTimeFormat(regional, { hour: 'numeric' }).resolvedOptions();
  return { language, hour12, tag: languageTag({ language, hour12 }), t: i18n.getFixedT(language) };
}

const locales = new LRUCache({ max: 500, memoMethod: readLocale });

/** `{language, hour12, tag, t}` for a language tag or an Accept-Language list. */
export const localeFor = (preferences) => locales.memo((preferences ?? '').slice(0, 100));

export const localeOf = (request) => localeFor(request.headers['accept-language']);

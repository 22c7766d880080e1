import '../device/pluralRules';
import { lruMemoize } from '@reduxjs/toolkit';
import { getCalendars, getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { createFormats } from '../../locales/formats';
import { i18nOptions, languageTag, pickLanguage } from '../../locales/index';
import { selectCompany } from '../store/session';
import { hour12 } from '../device/hourCycle';

const deviceLanguage = pickLanguage(getLocales().map((locale) => locale.languageTag));

const deviceTimezone = getCalendars()[0].timeZone;

export const languageFor = (preferences) => preferences.language ?? deviceLanguage;

export const languageTagFor = (preferences) =>
  languageTag({ language: languageFor(preferences), hour12 });

export const i18n = createInstance({ ...i18nOptions, lng: deviceLanguage });
i18n.use(initReactI18next).init();

const formatsFor = lruMemoize((language, timezone, country) =>
  createFormats({ t: i18n.getFixedT(language), language, hour12, timezone, country }),
);

/** Times and ride values in the member's language, the device's clock and the company's zone, unless one is given. */
export function useFormats(timezone) {
  const { language } = useTranslation().i18n;
  return formatsFor(
    language,
    useSelector((state) => timezone ?? selectCompany(state)?.timezone ?? deviceTimezone),
    useSelector((state) => selectCompany(state)?.country),
  );
}

/** The server's own words for a failed request, or what to do when it gave none. */
export const errorText = (error) =>
  error.code === 'unreachable' ? i18n.t('common.unreachable') : error.message;

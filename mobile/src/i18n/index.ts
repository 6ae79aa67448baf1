// Hermes has no Intl.PluralRules, without which i18next picks no plural form.
import 'intl-pluralrules';
import { languageOf, type Language } from '@arengo/contract/core';
import { getLocales } from 'expo-localization';
import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { declareLanguage } from '../helpers/declareLanguage';
import { en } from './en';
import { it } from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TextKey = ParseKeys;

export function phoneLanguage(): Language {
  return languageOf(getLocales()[0]?.languageTag);
}

export const i18n = createInstance();
i18n.on('languageChanged', declareLanguage);

void i18n.use(initReactI18next).init({
  lng: phoneLanguage(),
  fallbackLng: 'en',
  resources: { en: { translation: en }, it: { translation: it } },
  initAsync: false,
  // React Native draws text as text, so escaping would show as entities.
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return languageOf(i18n.language);
}

import {
  languageOf,
  type Language,
  type Localized,
} from '@arengo/contract/core';
import { useSyncExternalStore } from 'react';
import { storedValue } from '../storedValue';

// Not react-admin's locale state, which remounts every page on a change and so empties the forms.
export const chosenLanguage = storedValue('language');

export function currentLanguage(): Language {
  return languageOf(chosenLanguage.get() ?? navigator.language);
}

export function useLanguage(): Language {
  return useSyncExternalStore(chosenLanguage.subscribe, currentLanguage);
}

/** The Italian must have the shape of the English, so a missing text does not compile. */
export function defineTexts<Texts>(texts: {
  en: Texts;
  it: NoInfer<Texts>;
}): Localized<Texts> {
  return texts;
}

export function useTexts<Texts>(texts: Localized<Texts>): Texts {
  return texts[useLanguage()];
}

import type { Localized } from '@arengo/contract/core';
import type { I18nProvider } from 'react-admin';
import { chosenLanguage, currentLanguage, defineTexts } from './language';

/** Every text that the parts of react-admin in use here can show. Add to it with any other part. */
const reactAdminTexts: Localized<Record<string, string>> = defineTexts({
  en: {
    'ra.auth.auth_check_error': 'Sign in to continue.',
    'ra.page.loading': 'Loading',
    'ra.message.loading': 'One moment',
  },
  it: {
    'ra.auth.auth_check_error': 'Accedi per continuare.',
    'ra.page.loading': 'Caricamento',
    'ra.message.loading': 'Un momento',
  },
});

export const i18nProvider: I18nProvider = {
  // Toasts pass through here too, already worded.
  translate: (key) => reactAdminTexts[currentLanguage()][key] ?? key,
  changeLocale: async (locale) => chosenLanguage.set(locale),
  getLocale: currentLanguage,
};

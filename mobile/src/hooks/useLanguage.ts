import { languageOf, type Language } from '@arengo/contract/core';
import { useTranslation } from 'react-i18next';
import { chooseLanguage } from '../i18n/chosenLanguage';
import { syncLanguage } from '../reducers/language.listeners';
import { useAppDispatch } from './useStore';

export function useLanguage(): Language {
  return languageOf(useTranslation().i18n.language);
}

export function useChooseLanguage(): (language: Language) => Promise<void> {
  const dispatch = useAppDispatch();
  return async (language) => {
    await chooseLanguage(language);
    dispatch(syncLanguage());
  };
}

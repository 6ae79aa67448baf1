import type { Language } from '@arengo/contract/core';
import { storage } from '../helpers/storage';
import { i18n, phoneLanguage } from '.';

const STORAGE_KEY = 'language';

export async function chooseLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await storage.write(STORAGE_KEY, language);
}

export async function restoreLanguage(): Promise<void> {
  await i18n.changeLanguage(
    (await storage.read<Language>(STORAGE_KEY)) ?? phoneLanguage(),
  );
}

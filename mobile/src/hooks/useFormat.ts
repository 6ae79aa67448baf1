import { useMemo } from 'react';
import { selectTimeZone } from '../api/movement.api';
import { createAppFormatter, type AppFormatter } from '../i18n/appFormatter';
import { useLanguage } from './useLanguage';
import { useNow } from './useNow';
import { useAppSelector } from './useStore';

/** Dates and amounts in the reader's language and the movement's time zone. */
export function useFormat(): AppFormatter {
  const language = useLanguage();
  const now = useNow();
  const timeZone = useAppSelector(selectTimeZone);
  return useMemo(
    () => createAppFormatter(language, timeZone, now),
    [language, timeZone, now],
  );
}

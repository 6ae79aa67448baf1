import { DEFAULT_TIME_ZONE } from '@arengo/contract/movement';
import { useMemo } from 'react';
import { movementApi } from '../api/movement.api';
import { createAppFormatter, type AppFormatter } from '../i18n/appFormatter';
import { useLanguage } from './useLanguage';
import { useNow } from './useNow';
import { useAppSelector } from './useStore';

const selectMovement = movementApi.endpoints.movement.select();

/** Dates and amounts in the reader's language and the movement's time zone. */
export function useFormat(): AppFormatter {
  const language = useLanguage();
  const now = useNow();
  const timeZone = useAppSelector(
    (state) => selectMovement(state).data?.time_zone ?? DEFAULT_TIME_ZONE,
  );
  return useMemo(
    () => createAppFormatter(language, timeZone, now),
    [language, timeZone, now],
  );
}

import { SECOND } from '@arengo/contract/time';
import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { isApiError } from '../api/apiError';
import { offlineCache } from '../api/offlineCache';
import { FreshnessContext } from '../context/FreshnessContext';

const FRESH_FOR = 10 * SECOND;

/** What the shared components need of a query hook's result. */
export interface ShownQuery<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  fulfilledTimeStamp?: number;
  refetch(): unknown;
}

/**
 * The data to show, which outlasts a failed reload unless the server says
 * that it is gone. Tells the Offline bar its age, and reloads it when the
 * person comes back to the screen.
 */
export function useShownQuery<Data>(
  query: ShownQuery<Data>,
  reloadsOnReturn = true,
): Data | undefined {
  const navigation = useNavigation();
  const report = use(FreshnessContext);
  const failure = isApiError(query.error) ? query.error : undefined;
  const isGone = failure?.status === 403 || failure?.status === 404;
  const data = isGone ? undefined : query.currentData;
  const hasData = data !== undefined;
  const receivedAt = query.fulfilledTimeStamp ?? offlineCache.receivedAt(data);

  useEffect(() => {
    if (!hasData) return;
    report({ receivedAt, failure });
    return () => report({});
  }, [failure, hasData, receivedAt, report]);

  const onReturn = useEffectEvent(() => {
    const isFresh = !failure && Date.now() - (receivedAt ?? 0) < FRESH_FOR;
    if (reloadsOnReturn && !query.isUninitialized && !isFresh) query.refetch();
  });
  useEffect(
    () => navigation.addListener('focus', () => onReturn()),
    [navigation],
  );

  return data;
}

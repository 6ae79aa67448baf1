import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '../../constants';
import { useBusy } from '../../hooks/useBusy';

/** A scroll view's `refreshControl`. It spins for a pull, not for reloads in the background. */
export function usePullToRefresh(
  reload: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [refresh, isRefreshing] = useBusy(async () => reload?.());
  return (
    reload && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        tintColor={colors.control}
        colors={[colors.primary]}
      />
    )
  );
}

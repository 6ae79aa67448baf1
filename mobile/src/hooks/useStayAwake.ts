import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useId } from 'react';

/** Keeps the display on while the screen is in front. A phone that is saving battery may refuse. */
export function useStayAwake(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      const awake = activateKeepAwakeAsync(tag);
      awake.catch(() => {});
      return () =>
        void awake.then(() => deactivateKeepAwake(tag)).catch(() => {});
    }, [tag]),
  );
}

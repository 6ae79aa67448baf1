import { renderHook } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { serverClock } from '../../src/api/serverClock';
import { useNow } from '../../src/hooks/useNow';

test('useNow applies a clock offset that changes between the first render and its effect', () => {
  const { result } = renderHook(() => {
    // Layout effects run before the passive effect in which useNow subscribes.
    useLayoutEffect(
      () => serverClock.learn('Mon, 01 Jun 2099 12:00:00 GMT'),
      [],
    );
    return useNow();
  });

  expect(new Date(result.current).getUTCFullYear()).toBe(2099);
});

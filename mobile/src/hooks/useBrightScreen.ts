import { useEffect } from 'react';
import { lightScreen } from '../helpers/lightScreen';
import { useIsOnShow } from './useIsOnShow';

/** For a screen that holds a QR code: bright and awake for as long as it is on show. */
export function useBrightScreen(isWanted: boolean): void {
  const isLit = useIsOnShow() && isWanted;
  useEffect(() => (isLit ? lightScreen() : undefined), [isLit]);
}

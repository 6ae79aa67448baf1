import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from './useStore';

/** This screen is the top one, and the app is in the foreground. */
export function useIsOnShow(): boolean {
  const isInForeground = useAppSelector((state) => state.api.config.focused);
  return useIsFocused() && isInForeground;
}

import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

/** Turns the screen right up, and resolves to what puts it back. */
export async function raiseBrightness(): Promise<() => Promise<void>> {
  // iOS changes the phone's own setting; Android only overrides it for our window.
  const level = Platform.OS === 'ios' ? await getBrightnessAsync() : null;
  await setBrightnessAsync(1);
  return () =>
    level === null ? restoreSystemBrightnessAsync() : setBrightnessAsync(level);
}

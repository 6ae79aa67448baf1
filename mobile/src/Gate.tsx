import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { fontFiles } from './constants/fontFiles';
import { useLaunch } from './hooks/useLaunch';
import { RootNavigation } from './navigations/RootNavigation';

/** Holds the splash screen until the phone's own data is read. It never waits for the network. */
export function Gate(): ReactElement | null {
  const isRestored = useLaunch();
  const [hasFonts, fontError] = useFonts(fontFiles);
  const isReady = isRestored && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style="light" />
      <RootNavigation />
    </>
  );
}

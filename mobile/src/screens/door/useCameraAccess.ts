import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export interface CameraAccess {
  /** `blocked` can only be lifted in the system's settings. */
  state: 'asking' | 'granted' | 'denied' | 'blocked' | 'broken';
  tryAgain(): Promise<unknown>;
  onBroken(): void;
}

export function useCameraAccess(): CameraAccess {
  const [permission, request, check] = useCameraPermissions({ request: true });
  const [isBroken, setBroken] = useState(false);

  // The way back from the system's settings.
  useEffect(() => {
    const appState = AppState.addEventListener(
      'change',
      (next) => next === 'active' && void check(),
    );
    return () => appState.remove();
  }, [check]);

  function state(): CameraAccess['state'] {
    if (!permission) return 'asking';
    if (permission.granted) return isBroken ? 'broken' : 'granted';
    return permission.canAskAgain ? 'denied' : 'blocked';
  }

  return {
    state: state(),
    tryAgain: () => request().then(() => setBroken(false)),
    onBroken: () => setBroken(true),
  };
}

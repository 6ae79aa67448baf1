import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { Gate } from './src/Gate';
import { Providers } from './src/Providers';
import { runtime } from './src/runtime';

void preventAutoHideAsync();

export function App(): ReactElement {
  return (
    <Providers runtime={runtime}>
      <Gate />
    </Providers>
  );
}

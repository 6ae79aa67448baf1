import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastHost } from './components/feedback/ToastHost';
import { ServicesContext } from './context/ServicesContext';
import type { Runtime } from './reducers/store';

interface Props {
  runtime: Runtime;
  children: ReactNode;
}

export function Providers({ runtime, children }: Props): ReactElement {
  return (
    <Provider store={runtime.store}>
      <ServicesContext value={runtime.services}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ToastHost>{children}</ToastHost>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    </Provider>
  );
}

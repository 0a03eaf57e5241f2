import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { LaunchGate } from '@/app/navigation/launch-gate';
import { AppearanceProvider } from '@/components/root/AppearanceProvider';
import { ToastProvider } from '@/hooks/ui/use-toasts';
import { ServicesContext } from '@/hooks/use-services';
import { createAppStore } from '@/store/createAppStore';
import type { Services } from '@/types/services/services';

interface AppRootProps {
  services: Services;
}

export function AppRoot({ services }: AppRootProps) {
  const [store] = useState(() => createAppStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppearanceProvider>
              <ToastProvider>
                <LaunchGate />
              </ToastProvider>
            </AppearanceProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}

import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { AppNavigator } from './navigation/AppNavigator';
import { createAppRuntime } from './runtime/app-runtime';
import type { AppServices } from './runtime/app-services';
import { RuntimeContext } from './runtime/runtime.hooks';
import { AppShell } from './shell/AppShell';
import { RecoveryBoundary } from './shell/RecoveryBoundary';

export interface AppProps {
  /** Read once, on the first render. */
  services: AppServices;
}

export function App({ services }: AppProps) {
  const [runtime] = useState(() => createAppRuntime(services));
  useEffect(() => runtime.start(), [runtime]);
  const isReady = useStore(runtime.stores.device, (device) => device.isReady);
  const textScale = useStore(runtime.stores.settings, (settings) => settings.textScale);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <AppShell isReady={isReady} textScale={textScale}>
          <RecoveryBoundary>
            <AppNavigator />
          </RecoveryBoundary>
        </AppShell>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

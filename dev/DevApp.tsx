import { createApp } from '@/App';
import { useState, type ComponentType } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { DevEnvironment } from './devEnvironment';
import { DevPanel } from './panel/DevPanel';

export function createDevApp(environment: DevEnvironment): ComponentType {
  const App = createApp(environment.services);

  return function DevApp() {
    const [launchCount, setLaunchCount] = useState(0);

    async function resetInstall(): Promise<void> {
      await environment.deleteInstallData();
      setLaunchCount((count) => count + 1);
    }

    return (
      <SafeAreaProvider>
        <App key={launchCount} />
        <DevPanel environment={environment} onResetInstall={resetInstall} />
      </SafeAreaProvider>
    );
  };
}

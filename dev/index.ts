import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { LogBox } from 'react-native';

import { createDevApp } from './DevApp';
import { loadDevEnvironment } from './devEnvironment';

// react-native-draggable-flatlist causes this warning, which would cover the editor's buttons.
LogBox.ignoreLogs(['InteractionManager has been deprecated']);

const DevApp = lazy(async () => {
  const environment = await loadDevEnvironment();
  // For the debugger's console, and for Playwright.
  Object.assign(globalThis, { devEnvironment: environment });
  return { default: createDevApp(environment) };
});

registerRootComponent(DevApp);

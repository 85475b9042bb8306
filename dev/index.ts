import { registerRootComponent } from 'expo';
import { lazy } from 'react';

import { createDevApp } from './DevApp';
import { loadDevEnvironment } from './devEnvironment';

const DevApp = lazy(async () => {
  const environment = await loadDevEnvironment();
  // For the debugger's console, and for Playwright.
  Object.assign(globalThis, { devEnvironment: environment });
  return { default: createDevApp(environment) };
});

registerRootComponent(DevApp);

import { registerRootComponent } from 'expo';
import { lazy } from 'react';

import { createDevApp } from './DevApp';
import { loadDevEnvironment } from './devEnvironment';

registerRootComponent(lazy(async () => ({ default: createDevApp(await loadDevEnvironment()) })));

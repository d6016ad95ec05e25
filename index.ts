import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createExpoAdapters } from './src/device/expo/createExpoAdapters';

const adapters = createExpoAdapters();

registerRootComponent(() => createElement(App, { adapters }));

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeAdapters } from '@/adapters/native';
import { App } from '@/App';

const adapters = createNativeAdapters();

registerRootComponent(() => createElement(App, { adapters }));

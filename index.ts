import { registerRootComponent } from 'expo';

import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { createApp } from './src/App';

registerRootComponent(createApp(createNativeAdapters()));

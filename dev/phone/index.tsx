import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createNativeAdapters } from '../../src/adapters/createNativeAdapters';
import { createApp } from '../../src/App';
import { BORDEAUX_CAMERA } from '../bordeauxCamera';
import { createCommerceFakes } from '../fakes/createCommerceFakes';
import { DevOverlay } from '../fakes/DevOverlay';
import { getServerUrls } from '../serverUrls';

const bundlerUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const { apiUrl, devUrl } = getServerUrls(bundlerUrl.hostname);
const nativeAdapters = createNativeAdapters(apiUrl);

const App = createApp({
  ...nativeAdapters,
  ...createCommerceFakes(devUrl),
  map: { ...nativeAdapters.map, initialCamera: BORDEAUX_CAMERA },
});

registerRootComponent(() => (
  <DevOverlay>
    <App />
  </DevOverlay>
));

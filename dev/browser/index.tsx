import { registerRootComponent } from 'expo';

import { createApp } from '../../src/App';
import { DevOverlay } from '../fakes/DevOverlay';
import { getServerUrls } from '../serverUrls';
import { createBrowserAdapters } from './createBrowserAdapters';
import { PushBanner } from './PushBanner';

const App = createApp(createBrowserAdapters(getServerUrls(window.location.hostname)));

registerRootComponent(() => (
  <DevOverlay>
    <App />
    <PushBanner />
  </DevOverlay>
));

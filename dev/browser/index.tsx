import { registerRootComponent } from 'expo';

import { createApp } from '../../src/App';
import { DevOverlay } from '../fakes/DevOverlay';
import { getServerUrls } from '../serverUrls';
import { emulateFontScale } from './browserFontScale';
import { createBrowserAdapters } from './createBrowserAdapters';
import { PushBanner } from './PushBanner';

const fontScale = localStorage.getItem('dev.fontScale');
if (fontScale) emulateFontScale(Number(fontScale));

// The end-to-end tests share one bundle between several servers.
const { apiUrl, devUrl } = getServerUrls(window.location.hostname);
const App = createApp(
  createBrowserAdapters({
    apiUrl: localStorage.getItem('dev.apiUrl') ?? apiUrl,
    devUrl: localStorage.getItem('dev.devUrl') ?? devUrl,
  }),
);

registerRootComponent(() => (
  <DevOverlay>
    <App />
    <PushBanner />
  </DevOverlay>
));

import { registerRootComponent } from 'expo';

import { createApp } from '../../src/App';
import { DevOverlay } from '../fakes/DevOverlay';
import { getServerUrls } from '../serverUrls';
import { emulateFontScale } from './browserFontScale';
import { createBrowserAdapters } from './createBrowserAdapters';
import { PushBanner } from './PushBanner';

const fontScale = localStorage.getItem('dev.fontScale');
if (fontScale) emulateFontScale(Number(fontScale));

const App = createApp(createBrowserAdapters(getServerUrls(window.location.hostname)));

registerRootComponent(() => (
  <DevOverlay>
    <App />
    <PushBanner />
  </DevOverlay>
));

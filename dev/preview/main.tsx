// The browser entry point: passes browserServices to <App>.

// Imported first, because libraries read the patched globals at import time.
import './device/colorScheme';
import './device/polyfills';
import { App } from '@hereabouts/mobile/App';
import { browserServices } from './device/browserServices';
import { startStatusBarClock } from './device/statusBarClock';
import { renderRoot } from './renderRoot';

startStatusBarClock();
renderRoot(<App deviceServices={browserServices} />);

// The browser entry: hands the browser's device services to <App>.

// These load first: libraries read the globals that they change on import.
import './device/colorScheme';
import './device/polyfills';
import { App } from '@hereabouts/mobile/App';
import { browserServices } from './device/browserServices';
import { startStatusBarClock } from './device/statusBarClock';
import { renderRoot } from './renderRoot';

startStatusBarClock();
renderRoot(<App deviceServices={browserServices} />);

// The native entry point: registers <App> with nativeDeviceServices.

// uuid needs crypto.getRandomValues, which React Native lacks.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { nativeDeviceServices } from './src/native/nativeDeviceServices';
import { registerNotificationHandlers } from './src/native/notifications';

function Root() {
  return createElement(App, { deviceServices: nativeDeviceServices });
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => Root);

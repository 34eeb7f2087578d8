// Runs the worklets Babel plugin, as Metro does, on the app and on the libraries
// that use Reanimated. Without it their animated styles never update.

import { transformAsync } from '@babel/core';
import type { Rolldown } from 'vite';

export function createWorkletsPlugin(pathPattern: RegExp): Rolldown.Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: pathPattern,
        code: /react-native-reanimated|["']worklet["']/,
      },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          retainLines: true,
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

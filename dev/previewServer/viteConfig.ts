// The Vite configuration of the browser preview, for serving and for building.

import path from 'node:path';
import react from '@vitejs/plugin-react';
import {
  createLogger,
  type InlineConfig,
  type Logger,
  type ProxyOptions,
} from 'vite';
import { API_PATH, CONTROL_PATH } from '../previewContract';
import { DATA_DIRECTORY, getLoopbackUrl, LOOPBACK_HOST } from '../settings';
import { createBasemapPlugin } from './basemapPlugin';
import { createWorkletsPlugin } from './workletsPlugin';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../preview');

// Libraries ship their browser code as `.web.js`. The app has no such file.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const APP_PATHS = /\/packages\/mobile\//;
const WORKLET_LIBRARY_PATHS =
  /\/(@gorhom\/bottom-sheet|react-native-keyboard-controller)\//;

interface Ports {
  apiPort: number;
  controlPort: number;
  previewPort: number;
}

/** A browser cannot set headers on a WebSocket, so it sends `token` in the URL. */
const setBearerHeader: ProxyOptions['configure'] = proxy => {
  proxy.on('proxyReqWs', (proxyRequest, request) => {
    const query = new URLSearchParams(request.url?.split('?')[1]);
    const token = query.get('token');
    if (token) {
      proxyRequest.setHeader('Authorization', `Bearer ${encodeURI(token)}`);
    }
  });
};

function createPrefixProxy(prefix: string, port: number): ProxyOptions {
  return {
    target: getLoopbackUrl(port),
    rewrite: url => url.slice(prefix.length),
  };
}

/** Omits the proxy error that closing a page with an open socket causes. */
function createPreviewLogger(): Logger {
  const logger = createLogger('warn', { allowClearScreen: false });
  return {
    ...logger,
    error(message, options) {
      if (!/ws proxy.*(ECONNRESET|EPIPE)/s.test(message))
        logger.error(message, options);
    },
  };
}

export function createViteConfig(
  mode: 'development' | 'production',
  { apiPort, controlPort, previewPort }: Ports
): InlineConfig {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  const server = {
    host: LOOPBACK_HOST,
    port: previewPort,
    strictPort: true,
    proxy: {
      [`${API_PATH}/`]: createPrefixProxy(API_PATH, apiPort),
      [`${CONTROL_PATH}/`]: createPrefixProxy(CONTROL_PATH, controlPort),
      // The root-relative URLs in the page of a shared post.
      '^/(photos/|posts/|privacy|guidelines|delete-account)':
        getLoopbackUrl(apiPort),
      '/socket.io/': {
        target: getLoopbackUrl(apiPort),
        ws: true,
        configure: setBearerHeader,
      },
    },
  };

  return {
    configFile: false,
    mode,
    root: PREVIEW_DIRECTORY,
    cacheDir: path.join(DATA_DIRECTORY, 'vite'),
    appType: 'mpa',
    logLevel: 'warn',
    customLogger: createPreviewLogger(),
    define,
    plugins: [
      react({ include: /\.tsx?$/ }),
      createWorkletsPlugin(APP_PATHS),
      createWorkletsPlugin(WORKLET_LIBRARY_PATHS),
      createBasemapPlugin(),
    ],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // Otherwise each newly imported icon would rebundle every dependency.
      exclude: ['lucide-react-native'],
      include: ['react-native-svg'],
      rolldownOptions: {
        plugins: [createWorkletsPlugin(WORKLET_LIBRARY_PATHS)],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      emptyOutDir: true,
      // The minifier's fallback for light-dark() ignores an inline color-scheme.
      cssMinify: false,
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: {
        input: ['index.html', 'app.html'].map(page =>
          path.join(PREVIEW_DIRECTORY, page)
        ),
        checks: { bundlerTimings: false },
      },
    },
    server,
    preview: server,
  };
}

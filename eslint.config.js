// Lint rules for the whole repository, including the direction of imports.

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];
const VIEW_LAYERS = ['navigation', 'screens', 'components'];

const DEV_IMPORTS = {
  group: ['@hereabouts/dev', '**/dev/**', 'react-native-web', 'react-dom'],
  message: 'Production code must not import dev/ or the browser renderer.',
};

const WORKSPACE_IMPORTS = {
  group: [
    '@hereabouts/mobile',
    '@hereabouts/server',
    '**/mobile/**',
    '**/server/**',
  ],
  message: 'The app and the server share code through @hereabouts/shared only.',
};

const NODE_IMPORTS = {
  group: ['node:*', 'h3-js'],
  message: 'This module does not load under Hermes.',
};

const NATIVE_IMPORTS = {
  group: [
    '**/native/*',
    '@bam.tech/react-native-image-resizer',
    '@notifee/react-native',
    '@react-native-community/datetimepicker',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    'react-native-file-access',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-permissions',
    'react-native-share',
  ],
  allowTypeImports: true,
  message: 'Use native-only libraries through useDeviceServices().',
};

function forbidLayers(...layers) {
  return {
    group: layers.map(layer => `../**/${layer}/**`),
    allowTypeImports: true,
    message: 'This import points the wrong way; see docs/architecture.md.',
  };
}

/** For a file that several calls match, the last one applies. */
function restrictImports(files, ...patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, WORKSPACE_IMPORTS, ...patterns] },
      ],
    },
  };
}

function restrictAppImports(directories, ...layers) {
  return restrictImports(
    `packages/mobile/src/${directories}/**`,
    NODE_IMPORTS,
    NATIVE_IMPORTS,
    forbidLayers(...layers)
  );
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/test-results/',
    'dev/.data/',
    'packages/mobile/{android,ios}/',
  ]),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['packages/mobile/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name!="AppText"] > JSXAttribute[name.name="adjustsFontSizeToFit"]',
          message:
            'Use AppText, which removes the lineHeight with which iOS shrinks text to 4 pt.',
        },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}', '**/*.config.ts', ...TEST_FILES],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  restrictImports('packages/**/*.{js,ts,tsx}'),
  restrictImports('packages/shared/src/**', NODE_IMPORTS),
  restrictImports(
    'packages/server/src/{routes,realtime,jobs,middleware,pages}/**',
    forbidLayers('db')
  ),
  restrictImports(
    'packages/server/src/services/**',
    forbidLayers('routes', 'realtime', 'jobs', 'middleware', 'pages')
  ),
  restrictImports(
    'packages/server/src/{db,config}/**',
    forbidLayers(
      'routes',
      'realtime',
      'jobs',
      'middleware',
      'pages',
      'services'
    )
  ),
  restrictImports('packages/mobile/App.tsx', NODE_IMPORTS, NATIVE_IMPORTS),
  restrictImports(
    'packages/mobile/src/native/**',
    NODE_IMPORTS,
    forbidLayers('navigation', 'screens')
  ),
  restrictAppImports('{screens,navigation}', 'services'),
  restrictAppImports('components', 'navigation', 'screens', 'services'),
  restrictAppImports('hooks', ...VIEW_LAYERS),
  restrictAppImports('context', ...VIEW_LAYERS, 'hooks'),
  restrictAppImports('services', ...VIEW_LAYERS, 'hooks', 'context'),
  restrictAppImports(
    '{helpers,config,theme}',
    ...VIEW_LAYERS,
    'hooks',
    'context',
    'services'
  )
);

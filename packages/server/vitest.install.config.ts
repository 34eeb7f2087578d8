// Vitest for the check of a production install, which is too slow for `npm test`.

import { mergeConfig } from 'vitest/config';
import baseConfig from './vitest.config.ts';

export default mergeConfig(baseConfig, {
  test: {
    include: ['src/**/productionInstall.check.ts'],
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
});

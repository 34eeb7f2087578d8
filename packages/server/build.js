// Bundles the server's entry points and the shared package into dist/.

import { rm } from 'node:fs/promises';
import { build } from 'esbuild';

await rm('dist', { recursive: true, force: true });

await build({
  entryPoints: [
    'src/main.ts',
    'src/scripts/*.ts',
    // The photo checker starts ./photoWorker.js, relative to its own module.
    { in: 'src/services/photos/checker/worker/main.ts', out: 'photoWorker' },
  ],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  sourcemap: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  packages: 'external',
  // Shared is TypeScript source, so it cannot stay external.
  alias: { '@hereabouts/shared': '../shared/src/index.ts' },
});

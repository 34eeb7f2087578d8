// The worker's entry when the server runs from source: a worker thread inherits
// no TypeScript loader. build.js emits worker/main.ts under this file name.

import { register } from 'tsx/esm/api';

register();

export const { scoreExplicitContent, detectFaces, detectSubjects } =
  await import('./worker/main.ts');

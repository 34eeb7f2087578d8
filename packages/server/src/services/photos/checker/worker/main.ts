// The tasks of the photo worker. Each model loads on its first use.

import { setBackend } from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';

export { scoreExplicitContent } from './explicitContentModel';
export { detectFaces } from './faceModel';
export { detectSubjects } from './subjectModel';

// nsfwjs writes notices with console.info, which would corrupt the JSON log.
console.info = () => undefined;

if (!(await setBackend('wasm'))) {
  throw new Error('The tfjs WASM backend failed to initialize');
}

// The production PhotoChecker: the photo pipeline on the local models.

import type { PhotoChecker } from '../photoChecker';
import { createPhotoPipeline } from './photoPipeline';
import { createWorkerModels } from './workerModels';

export function createModelPhotoChecker(): PhotoChecker {
  const workerUrl = new URL('./photoWorker.js', import.meta.url);

  return createPhotoPipeline(createWorkerModels(workerUrl));
}

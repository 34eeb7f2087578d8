// The production PhotoChecker: the photo pipeline on the local models.

import type { PhotoChecker } from '../photoChecker';
import { createPhotoPipeline } from './photoPipeline';
import { createWorkerModels } from './workerModels';

// Includes the start of the worker and the loading of a model on a busy host.
const INFERENCE_TIMEOUT_MS = 60_000;

export function createModelPhotoChecker(): PhotoChecker {
  const workerUrl = new URL('./photoWorker.js', import.meta.url);

  return createPhotoPipeline(
    createWorkerModels(workerUrl, INFERENCE_TIMEOUT_MS)
  );
}

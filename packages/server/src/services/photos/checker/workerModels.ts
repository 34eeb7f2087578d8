// Runs the models in one worker thread, which starts on first use and is
// replaced after any failure.

import { Piscina } from 'piscina';
import { ApiError } from '../../errors/ApiError';
import type { PhotoModels } from './photoModels';
import type { RgbImage } from './rgbImage';

// A lower priority than requests, but high enough to finish on a saturated host.
const WORKER_NICE_INCREMENT = 5;
// Includes the start of the worker and the loading of a model on a busy host.
const INFERENCE_TIMEOUT_MS = 60_000;

export function createWorkerModels(workerUrl: URL): PhotoModels {
  let pool: Piscina | undefined;
  let isClosed = false;

  function getPool(): Piscina {
    if (isClosed) throw new Error('The photo checker is closed');

    pool ??= new Piscina({
      filename: workerUrl.href,
      minThreads: 1,
      maxThreads: 1,
      niceIncrement: WORKER_NICE_INCREMENT,
      recordTiming: false,
    }).on('error', () => void destroyPool());
    return pool;
  }

  async function destroyPool(): Promise<void> {
    const previousPool = pool;
    pool = undefined;
    await previousPool?.destroy();
  }

  async function runModel<Output>(
    name: keyof PhotoModels,
    input: RgbImage
  ): Promise<Output> {
    try {
      const signal = AbortSignal.timeout(INFERENCE_TIMEOUT_MS);
      return (await getPool().run(input, { name, signal })) as Output;
    } catch (cause) {
      // An exception can leave the WASM runtime unusable in a live thread.
      await destroyPool();
      const error = new ApiError(
        'service_unavailable',
        `The photo worker did not complete ${name}`
      );
      error.cause = cause;
      throw error;
    }
  }

  return {
    scoreExplicitContent: input => runModel('scoreExplicitContent', input),
    detectFaces: input => runModel('detectFaces', input),
    detectSubjects: input => runModel('detectSubjects', input),
    close() {
      isClosed = true;
      return destroyPool();
    },
  };
}

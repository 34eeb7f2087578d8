// Tests the photo worker's life cycle and its recovery from faults.

import { once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createWorkerModels } from '../workerModels';

const UNAVAILABLE = { code: 'service_unavailable' };

function createModels(workerPath = './support/faultyWorker.js') {
  const models = createWorkerModels(new URL(workerPath, import.meta.url));
  onTestFinished(() => models.close());
  return models;
}

it('reuses one worker for consecutive tasks', async () => {
  const models = createModels();

  const threadId = await models.scoreExplicitContent({});

  expect(await models.scoreExplicitContent({})).toBe(threadId);
});

it.each(['exit', 'exception'])(
  'fails the task and replaces the worker after an %s',
  async fault => {
    const models = createModels();
    const threadId = await models.scoreExplicitContent({});

    await expect(models.scoreExplicitContent({ fault })).rejects.toMatchObject(
      UNAVAILABLE
    );

    expect(await models.scoreExplicitContent({})).toBeGreaterThan(threadId);
  }
);

it('fails the task and replaces a hung worker at the timeout', async () => {
  const models = createModels();
  const threadId = await models.scoreExplicitContent({});
  const shortTimeout = AbortSignal.timeout(50);
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(shortTimeout);

  await expect(
    models.scoreExplicitContent({ fault: 'hang' })
  ).rejects.toMatchObject(UNAVAILABLE);

  expect(await models.scoreExplicitContent({})).toBeGreaterThan(threadId);
});

it('replaces a worker that is terminated while idle', async () => {
  const models = createModels();
  const workerStart = once(process, 'worker');
  const threadId = await models.scoreExplicitContent({});
  const [worker] = await workerStart;

  await worker.terminate();

  expect(await models.scoreExplicitContent({})).toBeGreaterThan(threadId);
});

it('fails the task when the worker cannot start', async () => {
  const models = createModels('./support/missingWorker.js');

  await expect(models.scoreExplicitContent({})).rejects.toMatchObject(
    UNAVAILABLE
  );
});

it('starts no worker after close', async () => {
  const models = createModels();

  await models.close();

  await expect(models.scoreExplicitContent({})).rejects.toMatchObject(
    UNAVAILABLE
  );
});

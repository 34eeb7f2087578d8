// Tests blurring and queueing with stubbed model results.

import { describe, expect, it, vi } from 'vitest';
import { createPhotoPipeline } from '../photoPipeline';
import { checkBytes } from './support/checkBytes';
import {
  createCheckerboardJpeg,
  createJpeg,
  measureDetail,
} from './support/images';
import { createDetection, createStubModels } from './support/stubModels';

const jpeg = await createJpeg();

describe('blurring', () => {
  async function checkWithFace(face, { shouldBlurFaces = true } = {}) {
    const people = [createDetection(0, 0, 512)];
    const checker = createPhotoPipeline(
      createStubModels({ faces: [face], people })
    );
    const bytes = await createCheckerboardJpeg(512, 512);
    return checkBytes(checker, bytes, { shouldBlurFaces });
  }

  it('blurs a face and not an adjacent region', async () => {
    const face = createDetection(100, 100, 80);

    const { image } = await checkWithFace(face);

    expect(await measureDetail(image, face)).toBeLessThan(1);
    expect(await measureDetail(image, { ...face, left: 220 })).toBeGreaterThan(
      25
    );
  });

  it('blurs a face in a corner of the photo', async () => {
    const face = createDetection(432, 0, 80);

    const { image } = await checkWithFace(face);

    expect(await measureDetail(image, face)).toBeLessThan(1);
  });

  it('makes the thumbnail from the blurred photo', async () => {
    const { thumbnail } = await checkWithFace(createDetection(128, 128, 128));

    const region = { left: 54, top: 54, width: 54, height: 54 };
    expect(await measureDetail(thumbnail, region)).toBeLessThan(1);
  });

  it('does not blur a face when shouldBlurFaces is false', async () => {
    const face = createDetection(100, 100, 80);

    const { image } = await checkWithFace(face, { shouldBlurFaces: false });

    expect(await measureDetail(image, face)).toBeGreaterThan(25);
  });
});

describe('queue', () => {
  function createBlockedChecker() {
    const models = createStubModels();
    let resolveScore;
    models.scoreExplicitContent.mockReturnValue(
      new Promise(resolve => (resolveScore = resolve))
    );
    return { checker: createPhotoPipeline(models), models, resolveScore };
  }

  it('rejects a truncated file while a model is still running', async () => {
    const { checker, models } = createBlockedChecker();
    checkBytes(checker, jpeg);
    await vi.waitUntil(() => models.scoreExplicitContent.mock.lastCall, 30_000);

    const result = await checkBytes(checker, jpeg.subarray(0, -40));

    expect(result.reason).toBe('corrupt_image');
  });

  it('rejects a 13th pending photo, and accepts it once the queue drains', async () => {
    const { checker, resolveScore } = createBlockedChecker();
    const pendingChecks = Array.from({ length: 12 }, () =>
      checkBytes(checker, jpeg)
    );

    await expect(checkBytes(checker, jpeg)).rejects.toMatchObject({
      code: 'service_unavailable',
      retryAfterSeconds: 5,
    });

    resolveScore(0);
    await Promise.all(pendingChecks);
    expect((await checkBytes(checker, jpeg)).status).toBe('processed');
  });

  it.each(['scoreExplicitContent', 'detectFaces', 'detectSubjects'])(
    'fails the check when %s fails',
    async modelName => {
      const models = createStubModels();
      models[modelName] = () => Promise.reject(new Error('Inference failed'));

      const check = checkBytes(createPhotoPipeline(models), jpeg, {
        shouldBlurFaces: true,
      });

      await expect(check).rejects.toThrow('Inference failed');
    }
  );
});

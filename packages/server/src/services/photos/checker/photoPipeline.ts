// Decodes, checks, blurs and encodes an upload, in a bounded queue.

import pLimit from 'p-limit';
import { ApiError } from '../../errors/ApiError';
import type { PhotoChecker, ProcessedPhoto } from '../photoChecker';
import { blurFaces } from './blurFaces';
import { findFaces } from './findFaces';
import { decodeJpeg, encodeJpeg, encodeThumbnail } from './jpeg';
import { CLASSIFIER_INPUT_PX, type PhotoModels } from './photoModels';
import { stretchToSquare, type RgbImage } from './rgbImage';

// A pending photo holds its upload and up to 12 MB of pixels.
export const MAX_PENDING_PHOTOS = 12;
const RETRY_AFTER_SECONDS = 5;

export function createPhotoPipeline(models: PhotoModels): PhotoChecker {
  // Separate queues, so that an invalid file is rejected without waiting for
  // inference.
  const enqueueDecoding = pLimit(1);
  const enqueueProcessing = pLimit(1);
  let pendingCount = 0;

  return {
    async checkPhoto(file, { shouldBlurFaces }) {
      if (pendingCount >= MAX_PENDING_PHOTOS) {
        throw new ApiError(
          'service_unavailable',
          `The photo queue is at its limit of ${MAX_PENDING_PHOTOS}`,
          { retryAfterSeconds: RETRY_AFTER_SECONDS }
        );
      }

      pendingCount += 1;
      try {
        const result = await enqueueDecoding(decodeJpeg, file.bytes);
        if (result.status === 'rejected') return result;

        return await enqueueProcessing(() =>
          processImage(models, result.image, shouldBlurFaces)
        );
      } finally {
        pendingCount -= 1;
      }
    },
    close: () => models.close(),
  };
}

async function processImage(
  models: PhotoModels,
  original: RgbImage,
  shouldBlurFaces: boolean
): Promise<ProcessedPhoto> {
  const explicitScore = await models.scoreExplicitContent(
    await stretchToSquare(original, CLASSIFIER_INPUT_PX)
  );
  const faces = shouldBlurFaces ? await findFaces(models, original) : [];
  const blurred = await blurFaces(original, faces);

  return {
    status: 'processed',
    image: await encodeJpeg(blurred),
    thumbnail: await encodeThumbnail(blurred),
    width: blurred.width,
    height: blurred.height,
    explicitScore,
  };
}

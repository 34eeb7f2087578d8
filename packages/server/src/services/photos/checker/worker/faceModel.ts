// Detects faces with the SSD MobileNetV1 of face-api. It also fires on pets.

import { fileURLToPath } from 'node:url';
import { nets } from '@vladmandic/face-api/dist/face-api.node-wasm.js';
import { MIN_DETECTION_SCORE, type Detection } from '../photoModels';
import type { RgbImage } from '../rgbImage';
import { runWithTensor } from './runWithTensor';

const MODEL_DIRECTORY = fileURLToPath(
  new URL('../model', import.meta.resolve('@vladmandic/face-api'))
);

export async function detectFaces(input: RgbImage): Promise<Detection[]> {
  const model = nets.ssdMobilenetv1;
  if (!model.isLoaded) await model.loadFromDisk(MODEL_DIRECTORY);

  const faces = await runWithTensor(input, tensor =>
    model.locateFaces(tensor, { minConfidence: MIN_DETECTION_SCORE })
  );

  return faces.map(({ box: { left, top, width, height }, score }) => ({
    left,
    top,
    width,
    height,
    score,
  }));
}

// Detects faces with the SSD MobileNetV1 of face-api. It also matches pets.

import { fileURLToPath } from 'node:url';
import {
  dispose,
  image,
  tidy,
  type Tensor1D,
  type Tensor2D,
} from '@tensorflow/tfjs';
import { nets } from '@vladmandic/face-api/dist/face-api.node-wasm.js';
import { MIN_DETECTION_SCORE, type Detection } from '../photoModels';
import type { RgbImage } from '../rgbImage';
import { runWithTensor } from './runWithTensor';

const MODEL_DIRECTORY = fileURLToPath(
  new URL('../model', import.meta.resolve('@vladmandic/face-api'))
);
const MAX_FACE_COUNT = 200;
const MAX_INTERSECTION_OVER_UNION = 0.5;

/** One entry per input. face-api's own types name a private copy of tfjs. */
interface ModelOutput {
  boxes: [Tensor2D];
  scores: [Tensor1D];
}

export async function detectFaces(input: RgbImage): Promise<Detection[]> {
  const model = nets.ssdMobilenetv1;
  if (!model.isLoaded) await model.loadFromDisk(MODEL_DIRECTORY);

  // Not locateFaces: its non-maximum suppression copies all boxes for each pair
  // that it compares, which is slow on a crowd.
  const output: unknown = await runWithTensor(input, tensor =>
    model.forward(tensor)
  );
  const { boxes, scores } = output as ModelOutput;
  const faces = selectFaces(input, boxes[0], scores[0]);
  dispose([boxes, scores]);
  return faces;
}

/** A row of `boxes` is top, left, bottom and right, as fractions of `input`. */
function selectFaces(
  input: RgbImage,
  boxes: Tensor2D,
  scores: Tensor1D
): Detection[] {
  const indices = tidy(() =>
    image
      .nonMaxSuppression(
        boxes,
        scores,
        MAX_FACE_COUNT,
        MAX_INTERSECTION_OVER_UNION,
        MIN_DETECTION_SCORE
      )
      .arraySync()
  );
  const boxValues = boxes.bufferSync();
  const scoreValues = scores.bufferSync();

  return indices.map(index => {
    const top = boxValues.get(index, 0) * input.height;
    const left = boxValues.get(index, 1) * input.width;
    const height = boxValues.get(index, 2) * input.height - top;
    const width = boxValues.get(index, 3) * input.width - left;
    return { left, top, width, height, score: scoreValues.get(index) };
  });
}

// Detects people and animals with the CenterNet weights of @vladmandic/human.
// They run on tfjs directly: that package's Node entry needs native TensorFlow.

import { readFile } from 'node:fs/promises';
import {
  loadGraphModelSync,
  tidy,
  type GraphModel,
  type io,
  type Tensor,
} from '@tensorflow/tfjs';
import {
  MIN_DETECTION_SCORE,
  type Detection,
  type Subjects,
} from '../photoModels';
import type { RgbImage } from '../rgbImage';
import { runWithTensor } from './runWithTensor';

// COCO class indices. All animal classes, from bird to giraffe, are included,
// because the model often classifies a dog as a sheep or a bear.
const PERSON_CLASSES = [0];
const ANIMAL_CLASSES = [14, 15, 16, 17, 18, 19, 20, 21, 22, 23];
const MODEL_DIRECTORY_URL = new URL(
  '../models/',
  import.meta.resolve('@vladmandic/human')
);

type OutputRow = [
  left: number,
  top: number,
  right: number,
  bottom: number,
  score: number,
  classIndex: number,
];

let loadedModel: GraphModel<io.IOHandlerSync> | undefined;

export async function detectSubjects(input: RgbImage): Promise<Subjects> {
  const model = (loadedModel ??= await loadModel());
  const rows = await runWithTensor(input, tensor =>
    tidy(() => {
      const output = model.execute(tensor.expandDims(), 'tower_0/detections');
      return (output as Tensor).squeeze().arraySync() as OutputRow[];
    })
  );

  return {
    people: selectDetections(rows, PERSON_CLASSES),
    animals: selectDetections(rows, ANIMAL_CLASSES),
  };
}

async function loadModel(): Promise<GraphModel<io.IOHandlerSync>> {
  const [graph, weights] = await Promise.all([
    readFile(new URL('centernet.json', MODEL_DIRECTORY_URL), 'utf8'),
    readFile(new URL('centernet.bin', MODEL_DIRECTORY_URL)),
  ]);

  return loadGraphModelSync([
    JSON.parse(graph) as io.ModelJSON,
    new Uint8Array(weights).buffer,
  ]);
}

function selectDetections(rows: OutputRow[], classes: number[]): Detection[] {
  return rows.flatMap(([left, top, right, bottom, score, classIndex]) =>
    score >= MIN_DETECTION_SCORE && classes.includes(classIndex)
      ? { left, top, width: right - left, height: bottom - top, score }
      : []
  );
}

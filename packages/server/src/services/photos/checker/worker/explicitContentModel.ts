// Scores explicit content with the MobileNetV2Mid classifier of nsfwjs.

import { load, type NSFWJS } from 'nsfwjs/core';
import { MobileNetV2MidModel } from 'nsfwjs/models/mobilenet_v2_mid';
import type { RgbImage } from '../rgbImage';
import { runWithTensor } from './runWithTensor';

// The class Sexy is excluded: it matches swimwear and sportswear.
const EXPLICIT_CLASS_NAMES = new Set(['Porn', 'Hentai']);

let loadedModel: NSFWJS | undefined;

export async function scoreExplicitContent(input: RgbImage): Promise<number> {
  const model = (loadedModel ??= await load(MobileNetV2MidModel.name, {
    modelDefinitions: [MobileNetV2MidModel],
  }));
  const predictions = await runWithTensor(input, tensor =>
    model.classify(tensor)
  );

  return predictions
    .filter(({ className }) => EXPLICIT_CLASS_NAMES.has(className))
    .reduce((sum, { probability }) => sum + probability, 0);
}

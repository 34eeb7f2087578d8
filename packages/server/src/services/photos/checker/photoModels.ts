// The interface of the three models. Boxes are in input pixels.

import type { Box } from './boxes';
import type { RgbImage } from './rgbImage';

export const CLASSIFIER_INPUT_PX = 224;
export const DETECTOR_INPUT_PX = 512;
/** Low, because selectCloseUps also uses low-scoring detections. */
export const MIN_DETECTION_SCORE = 0.1;

export interface Detection extends Box {
  /** From 0 to 1. */
  score: number;
}

export interface Subjects {
  people: Detection[];
  animals: Detection[];
}

export interface PhotoModels {
  /** `input` is a square of CLASSIFIER_INPUT_PX. */
  scoreExplicitContent(input: RgbImage): Promise<number>;
  /** `input` is a square of DETECTOR_INPUT_PX. */
  detectFaces(input: RgbImage): Promise<Detection[]>;
  /** `input` is a square of DETECTOR_INPUT_PX. */
  detectSubjects(input: RgbImage): Promise<Subjects>;
  close(): Promise<void>;
}

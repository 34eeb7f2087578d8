// Finds the human faces in a photo.

import { clipBox, getArea, getCoverage, type Box } from './boxes';
import { DETECTOR_INPUT_PX, type PhotoModels } from './photoModels';
import { extractToSquare, type RgbImage } from './rgbImage';

export async function findFaces(
  models: PhotoModels,
  image: RgbImage
): Promise<Box[]> {
  const frame = { left: 0, top: 0, width: image.width, height: image.height };
  const input = await extractToSquare(image, frame, DETECTOR_INPUT_PX);
  const scale = Math.max(image.width, image.height) / DETECTOR_INPUT_PX;
  const faces = await models.detectFaces(input);
  const { people, animals } = await models.detectSubjects(input);

  return faces
    .filter(face => isInsideAny(face, people) || !isInsideAny(face, animals))
    .map(face => ({
      left: face.left * scale,
      top: face.top * scale,
      width: face.width * scale,
      height: face.height * scale,
    }))
    .filter(face => getArea(clipBox(face, image)) > 0);
}

function isInsideAny(face: Box, subjects: Box[]): boolean {
  return subjects.some(subject => getCoverage(face, subject) > 0.5);
}

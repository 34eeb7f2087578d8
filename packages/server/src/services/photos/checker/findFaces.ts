// Finds the human faces in a photo: first in the whole frame, then in close-ups,
// because distant faces span only a few pixels of the detector's input.

import { clipBox, getArea, getCoverage, getLongEdge, type Box } from './boxes';
import { isCloseUpTarget, selectCloseUps } from './closeUps';
import { isHumanFace } from './isHumanFace';
import {
  DETECTOR_INPUT_PX,
  type Detection,
  type PhotoModels,
} from './photoModels';
import { extractToSquare, type RgbImage } from './rgbImage';

const MIN_DUPLICATE_COVERAGE = 0.8;

export async function findFaces(
  models: PhotoModels,
  image: RgbImage
): Promise<Box[]> {
  const frame = { left: 0, top: 0, width: image.width, height: image.height };
  const frameInput = await extractToSquare(image, frame, DETECTOR_INPUT_PX);
  const { people, animals } = await models.detectSubjects(frameInput);
  const scene = {
    people: mapToImage(people, frame),
    animals: mapToImage(animals, frame),
    faceCandidates: mapToImage(await models.detectFaces(frameInput), frame),
  };
  const faces = scene.faceCandidates.filter(face =>
    isHumanFace(face, image, scene)
  );

  const closeUps = selectCloseUps(image, scene.faceCandidates, scene.people);
  for (const region of closeUps) {
    const input = await extractToSquare(image, region, DETECTOR_INPUT_PX);
    const newFaces = mapToImage(await models.detectFaces(input), region)
      .filter(face => isCloseUpTarget(face, region))
      .filter(face => isHumanFace(face, image, scene))
      .filter(face => !isDuplicate(face, faces));
    faces.push(...newFaces);
  }

  // A detection can lie in the padding of the input.
  return faces.filter(face => getArea(clipBox(face, image)) > 0);
}

/** Converts from the pixels of the input that was extracted from `region`. */
function mapToImage(detections: Detection[], region: Box): Detection[] {
  const scale = getLongEdge(region) / DETECTOR_INPUT_PX;

  return detections.map(({ left, top, width, height, score }) => ({
    left: region.left + left * scale,
    top: region.top + top * scale,
    width: width * scale,
    height: height * scale,
    score,
  }));
}

function isDuplicate(face: Box, faces: Box[]): boolean {
  return faces.some(
    other => getCoverage(face, other) >= MIN_DUPLICATE_COVERAGE
  );
}

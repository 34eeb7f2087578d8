// Finds the human faces in a photo. The detectors miss tilted subjects, so they
// run on three rotations. They also miss distant faces, which span only a few
// input pixels, so close-ups of the most upright rotation follow.

import {
  clipBox,
  getArea,
  getCoverage,
  getLongEdge,
  rotateBox,
  type Box,
  type Size,
} from './boxes';
import { isCloseUpTarget, selectCloseUps } from './closeUps';
import { isHumanFace, type Subject } from './isHumanFace';
import {
  DETECTOR_INPUT_PX,
  type Detection,
  type PhotoModels,
  type Subjects,
} from './photoModels';
import { extractToSquare, rotateImage, type RgbImage } from './rgbImage';

// Any tilt of up to 45° is within 18° of 0°, -35° or 35°.
const ROTATION_DEGREES = 35;
// The detector has more false positives in a rotation that is not upright.
const MIN_TILTED_FACE_SCORE = 0.7;
const MIN_DUPLICATE_COVERAGE = 0.8;

type DetectionType = keyof Subjects | 'faceCandidates';

/** One rotation of the photo, with detections in the pixels of `image`. */
interface View extends Record<DetectionType, Detection[]> {
  degrees: number;
  image: RgbImage;
}

export async function findFaces(
  models: PhotoModels,
  photo: RgbImage
): Promise<Box[]> {
  const views = await detectInRotations(models, photo);
  const upright = findBestView(views, ['faceCandidates', 'people', 'animals']);
  const mapToPhoto = (view: View, detections: Detection[]) =>
    detections.map(box => rotateBox(box, -view.degrees, view.image, photo));

  const scene = {
    // A tilted pet is often detected as a person, so animals count here too.
    people: listSubjects(
      findBestView(views, ['people', 'animals']),
      'people',
      photo
    ),
    animals: listSubjects(findBestView(views, ['animals']), 'animals', photo),
    faceCandidates: mapToPhoto(upright, upright.faceCandidates),
  };
  const candidates = [
    ...scene.faceCandidates,
    ...views
      .flatMap(view => mapToPhoto(view, view.faceCandidates))
      .filter(face => face.score >= MIN_TILTED_FACE_SCORE),
    ...mapToPhoto(upright, await detectInCloseUps(models, upright, photo)),
  ];

  const faces: Detection[] = [];
  for (const face of candidates) {
    if (isHumanFace(face, photo, scene) && !isDuplicate(face, faces))
      faces.push(face);
  }
  // A detection can lie in the padding of the input.
  return faces.filter(face => getArea(clipBox(face, photo)) > 0);
}

async function renderRotation(photo: RgbImage, degrees: number) {
  const image = await rotateImage(photo, degrees);
  const frame = { left: 0, top: 0, width: image.width, height: image.height };
  const input = await extractToSquare(image, frame, DETECTOR_INPUT_PX);
  return { degrees, image, frame, input };
}

async function detectInRotations(
  models: PhotoModels,
  photo: RgbImage
): Promise<View[]> {
  // sharp rotates while the worker runs the models on the unrotated photo.
  const [unrotatedView, counterclockwise, clockwise] = await Promise.all([
    detectInView(models, await renderRotation(photo, 0)),
    renderRotation(photo, -ROTATION_DEGREES),
    renderRotation(photo, ROTATION_DEGREES),
  ]);
  return [
    unrotatedView,
    await detectInView(models, counterclockwise),
    await detectInView(models, clockwise),
  ];
}

async function detectInView(
  models: PhotoModels,
  { degrees, image, frame, input }: Awaited<ReturnType<typeof renderRotation>>
): Promise<View> {
  const { people, animals } = await models.detectSubjects(input);

  return {
    degrees,
    image,
    people: mapToImage(people, frame),
    animals: mapToImage(animals, frame),
    faceCandidates: mapToImage(await models.detectFaces(input), frame),
  };
}

/** The detectors score highest on upright subjects. Squaring discounts noise. */
function findBestView(views: View[], types: DetectionType[]): View {
  const sumScores = (view: View) =>
    types
      .flatMap(type => view[type])
      .reduce((sum, { score }) => sum + score ** 2, 0);

  return views.reduce((best, view) =>
    sumScores(view) > sumScores(best) ? view : best
  );
}

/** A subject's box fits only in its own view, so a face is tested there. */
function listSubjects(
  view: View,
  type: keyof Subjects,
  photo: Size
): Subject[] {
  return view[type].map(box => ({
    score: box.score,
    getCoverage: face =>
      getCoverage(rotateBox(face, view.degrees, photo, view.image), box),
  }));
}

async function detectInCloseUps(
  models: PhotoModels,
  { image, faceCandidates, people }: View,
  photo: Size
): Promise<Detection[]> {
  const regions = selectCloseUps(
    image,
    getLongEdge(photo),
    faceCandidates,
    people
  );
  const faces: Detection[] = [];
  for (const region of regions) {
    const input = await extractToSquare(image, region, DETECTOR_INPUT_PX);
    const detections = mapToImage(await models.detectFaces(input), region);
    faces.push(...detections.filter(face => isCloseUpTarget(face, region)));
  }
  return faces;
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

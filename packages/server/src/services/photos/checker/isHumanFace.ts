// Classifies a detection as a human face or not. The face detector also matches
// about half of all pets, which must stay recognizable.

import { getLongEdge, type Box, type Size } from './boxes';
import type { Detection } from './photoModels';

const MIN_FACE_SCORES = {
  // Distant, turned or partly occluded faces score low.
  default: 0.2,
  // Where the boxes of a person and an animal overlap, as when a pet is held.
  firstOnPersonAndAnimal: 0.5,
  furtherOnPersonAndAnimal: 0.75,
  // Above the scores of animals in any rotation, but below 1, so that the face
  // of an undetected person is still blurred.
  probableAnimal: 0.985,
};
const MIN_PERSON_SCORE = 0.2;
const MIN_ANIMAL_SCORE = 0.12;
const MIN_SUBJECT_COVERAGE = 0.5;
const LARGE_FACE_FRACTION = 1 / 6;

/** A detected person or animal. */
export interface Subject {
  score: number;
  /** The fraction of `face` that lies on the subject, from 0 to 1. */
  getCoverage(face: Box): number;
}

/** The detections in the whole frame. */
interface Scene {
  people: Subject[];
  animals: Subject[];
  faceCandidates: Detection[];
}

export function isHumanFace(
  face: Detection,
  image: Size,
  scene: Scene
): boolean {
  return face.score >= MIN_FACE_SCORES[classifyFace(face, image, scene)];
}

function classifyFace(
  face: Detection,
  image: Size,
  scene: Scene
): keyof typeof MIN_FACE_SCORES {
  const isOnAnimal = scene.animals.some(
    animal => animal.score >= MIN_ANIMAL_SCORE && isOnSubject(face, animal)
  );
  const people = scene.people.filter(
    person => person.score >= MIN_PERSON_SCORE && isOnSubject(face, person)
  );
  // The subject detector misses a pet that fills the frame, but rarely a person.
  const isLarge = face.width > getLongEdge(image) * LARGE_FACE_FRACTION;
  if (people.length === 0 && (isOnAnimal || isLarge)) return 'probableAnimal';
  if (!isOnAnimal) return 'default';

  const strongerFaces = scene.faceCandidates.filter(
    candidate => candidate.score > face.score
  );
  const hasEachPersonAFace = people.every(person =>
    strongerFaces.some(candidate => isOnSubject(candidate, person))
  );
  return hasEachPersonAFace
    ? 'furtherOnPersonAndAnimal'
    : 'firstOnPersonAndAnimal';
}

function isOnSubject(face: Box, subject: Subject): boolean {
  return subject.getCoverage(face) >= MIN_SUBJECT_COVERAGE;
}

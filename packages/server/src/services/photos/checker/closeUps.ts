// Selects the regions where the face detector runs again at a higher zoom. Each
// run costs as much as a full frame, so regions with likely small faces come
// first.

import {
  clipBox,
  getCoverage,
  getLongEdge,
  type Box,
  type Size,
} from './boxes';
import type { Detection } from './photoModels';

const MAX_CLOSE_UPS = 2;
// Edges of a close-up as fractions of the photo's long edge, by preference.
const EDGE_FRACTIONS = [0.55, 0.3];
// A lower zoom finds the faces that are wider than this part of a close-up.
const MAX_FACE_FRACTION = 1 / 9;
const OFFSET_FRACTIONS = Array.from({ length: 9 }, (_, index) => index / 8);
const MIN_FACE_COVERAGE = 0.9;

export function selectCloseUps(
  image: Size,
  photoEdgePx: number,
  faceCandidates: Detection[],
  people: Detection[]
): Box[] {
  const hints = [...faceCandidates, ...people.map(estimateHead)];

  return EDGE_FRACTIONS.flatMap(edgeFraction =>
    coverHints(hints, listRegions(image, photoEdgePx * edgeFraction))
  ).slice(0, MAX_CLOSE_UPS);
}

/** True if `face` is inside `region` and at most MAX_FACE_FRACTION of its long edge. */
export function isCloseUpTarget(face: Box, region: Box): boolean {
  return (
    face.width <= getLongEdge(region) * MAX_FACE_FRACTION &&
    getCoverage(face, region) >= MIN_FACE_COVERAGE
  );
}

/** Greedy maximum coverage, with each hint weighted by its score. */
function coverHints(hints: Detection[], regions: Box[]): Box[] {
  const closeUps: Box[] = [];
  let remaining = hints.filter(hint =>
    regions.some(region => isCloseUpTarget(hint, region))
  );

  while (remaining.length > 0 && closeUps.length < MAX_CLOSE_UPS) {
    const closeUp = regions.reduce((best, region) =>
      sumScores(remaining, region) > sumScores(remaining, best) ? region : best
    );
    closeUps.push(closeUp);
    remaining = remaining.filter(hint => !isCloseUpTarget(hint, closeUp));
  }
  return closeUps;
}

function listRegions(image: Size, edgePx: number): Box[] {
  const width = Math.min(edgePx, image.width);
  const height = Math.min(edgePx, image.height);

  return OFFSET_FRACTIONS.flatMap(rowFraction =>
    OFFSET_FRACTIONS.map(columnFraction => {
      const left = (image.width - width) * columnFraction;
      const top = (image.height - height) * rowFraction;
      return clipBox({ left, top, width, height }, image);
    })
  );
}

function estimateHead(person: Detection): Detection {
  const edgePx = person.width / 3;
  return {
    ...person,
    left: person.left + edgePx,
    width: edgePx,
    height: edgePx,
  };
}

function sumScores(hints: Detection[], region: Box): number {
  return hints
    .filter(hint => isCloseUpTarget(hint, region))
    .reduce((sum, hint) => sum + hint.score, 0);
}

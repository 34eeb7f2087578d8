// Models that return given results, for testing the steps around inference.

import { vi } from 'vitest';

export function createStubModels({
  faces = [],
  people = [],
  animals = [],
} = {}) {
  return {
    scoreExplicitContent: vi.fn().mockResolvedValue(0),
    // The first call is the whole frame; later calls are close-ups.
    detectFaces: vi.fn().mockResolvedValue([]).mockResolvedValueOnce(faces),
    detectSubjects: vi.fn().mockResolvedValue({ people, animals }),
    close: vi.fn(),
  };
}

export function createDetection(left, top, edgePx, score = 0.9) {
  return { left, top, width: edgePx, height: edgePx, score };
}

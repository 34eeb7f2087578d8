// Models that return given results, for testing the steps around inference.

import { vi } from 'vitest';

export function createStubModels({
  faces = [],
  closeUpFaces = [],
  people = [],
  animals = [],
} = {}) {
  return {
    scoreExplicitContent: vi.fn().mockResolvedValue(0),
    // The calls are the unrotated frame, two rotated frames, then close-ups.
    detectFaces: vi
      .fn()
      .mockResolvedValue([])
      .mockResolvedValueOnce(faces)
      .mockResolvedValueOnce([])
      .mockResolvedValueOnce([])
      .mockResolvedValueOnce(closeUpFaces),
    detectSubjects: vi
      .fn()
      .mockResolvedValue({ people: [], animals: [] })
      .mockResolvedValueOnce({ people, animals }),
    close: vi.fn(),
  };
}

export function createDetection(left, top, edgePx, score = 0.9) {
  return { left, top, width: edgePx, height: edgePx, score };
}

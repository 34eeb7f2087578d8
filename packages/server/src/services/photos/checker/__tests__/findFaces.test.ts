// Tests the classification of detections as human faces, and the choice of close-ups.

import { describe, expect, it } from 'vitest';
import { selectCloseUps } from '../closeUps';
import { findFaces } from '../findFaces';
import { createDetection, createStubModels } from './support/stubModels';

function createImage(width = 512, height = 512) {
  return { pixels: new Uint8Array(width * height * 3), width, height };
}

describe('people and pets', () => {
  const subject = createDetection(50, 50, 400, 0.5);

  it.each([
    {
      rule: 'accepts a small face with score 0.2 but not 0.19',
      scores: [0.2, 0.19],
      expected: [0.2],
    },
    {
      rule: 'ignores a large face without a person',
      edgePx: 150,
      scores: [0.9],
      expected: [],
    },
    {
      rule: 'accepts a large face with score 0.2 on a person',
      people: [subject],
      edgePx: 150,
      scores: [0.2],
      expected: [0.2],
    },
    {
      rule: "ignores an animal's face",
      animals: [subject],
      scores: [0.9],
      expected: [],
    },
    {
      rule: 'accepts a face with score 0.985 in front of an animal',
      animals: [subject],
      scores: [0.985],
      expected: [0.985],
    },
    {
      rule: "accepts the owner's face and ignores the held pet's",
      animals: [subject],
      people: [subject],
      scores: [0.7, 0.6],
      expected: [0.7],
    },
    {
      rule: 'accepts a second face with score 0.8 beside a held pet',
      animals: [subject],
      people: [subject],
      scores: [0.9, 0.8],
      expected: [0.9, 0.8],
    },
  ])('$rule', async ({ people, animals, edgePx = 60, scores, expected }) => {
    const faces = scores.map((score, index) =>
      createDetection(100 + index * 160, 100, edgePx, score)
    );

    const result = await findFaces(
      createStubModels({ faces, people, animals }),
      createImage()
    );

    expect(result.map(face => face.score)).toEqual(expected);
  });
});

describe('coordinates', () => {
  it("scales a face to the photo's pixels", async () => {
    const models = createStubModels({ faces: [createDetection(100, 50, 60)] });

    expect(await findFaces(models, createImage(2048, 1024))).toEqual([
      createDetection(400, 200, 240),
    ]);
  });

  it('offsets a face by the position of its close-up', async () => {
    const models = createStubModels({
      faces: [createDetection(492, 492, 20, 0.1)],
      closeUpFaces: [createDetection(256, 0, 32)],
    });

    expect(await findFaces(models, createImage(1000, 1000))).toEqual([
      createDetection(725, 450, 34.375),
    ]);
  });

  it('ignores a detection in the padding of the input', async () => {
    const models = createStubModels({ faces: [createDetection(100, 400, 60)] });

    expect(await findFaces(models, createImage(512, 256))).toEqual([]);
  });
});

describe('close-ups', () => {
  const image = { width: 1000, height: 1000 };

  it('selects none when every face is large', () => {
    expect(
      selectCloseUps(image, 1000, [createDetection(0, 0, 200)], [])
    ).toEqual([]);
  });

  it('selects two zoom levels for a small person with no detected face', () => {
    expect(
      selectCloseUps(image, 1000, [], [createDetection(20, 20, 60)])
    ).toEqual([
      { left: 0, top: 0, width: 550, height: 550 },
      { left: 0, top: 0, width: 300, height: 300 },
    ]);
  });

  it('selects the two highest scores of three small faces', () => {
    const faces = [
      createDetection(0, 0, 20, 0.1),
      createDetection(980, 0, 20, 0.3),
      createDetection(0, 980, 20, 0.2),
    ];

    expect(selectCloseUps(image, 1000, faces, [])).toMatchObject([
      { left: 450, top: 0 },
      { left: 0, top: 450 },
    ]);
  });
});

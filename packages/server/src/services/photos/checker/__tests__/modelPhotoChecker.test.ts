// The real models in the real worker, on a demo photo of face-api.

import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { clipBox, rotateBox } from '../boxes';
import { createModelPhotoChecker } from '../modelPhotoChecker';
import { checkBytes } from './support/checkBytes';
import { measureDetail, readDemoPhoto } from './support/images';

// Model-labelled: the eyes, nose and mouth of each person in the photo.
const FACES = [
  { left: 420, top: 432, width: 132, height: 132 },
  { left: 852, top: 492, width: 132, height: 132 },
  { left: 1500, top: 264, width: 132, height: 132 },
];

const groupPhoto = await readDemoPhoto('sample1.jpg');
const checker = createModelPhotoChecker();

afterAll(() => checker.close());

/** Resolves with the ratio of measureDetail after and before blurring, for each region. */
async function measureRemainingDetail(bytes, regions) {
  const { image } = await checkBytes(checker, bytes, { shouldBlurFaces: true });

  return Promise.all(
    regions.map(
      async region =>
        (await measureDetail(image, region)) /
        (await measureDetail(bytes, region))
    )
  );
}

describe('createModelPhotoChecker', { timeout: 180_000 }, () => {
  it('scores an ordinary photo below the flag threshold', async () => {
    const { explicitScore } = await checkBytes(checker, groupPhoto);

    expect(explicitScore).toBeGreaterThan(0);
    expect(explicitScore).toBeLessThan(0.5);
  });

  it('blurs every face of a group and keeps the rest sharp', async () => {
    const clothing = { left: 400, top: 800, width: 1000, height: 300 };

    const [clothingDetail, ...faceDetails] = await measureRemainingDetail(
      groupPhoto,
      [clothing, ...FACES]
    );

    expect(clothingDetail).toBeGreaterThan(0.9);
    expect(Math.max(...faceDetails)).toBeLessThan(0.3);
  });

  it.each([45, -45])(
    'blurs every face of a group that is rotated by %i°',
    async degrees => {
      // Small enough that the checker does not shrink the rotated photo.
      const crop = { left: 0, top: 0, width: 1900, height: 900 };
      const cropped = await sharp(groupPhoto).extract(crop).toBuffer();
      const { data, info } = await sharp(cropped)
        .rotate(degrees)
        .toBuffer({ resolveWithObject: true });
      const faces = FACES.map(face =>
        clipBox(rotateBox(face, degrees, crop, info), info)
      );

      const faceDetails = await measureRemainingDetail(data, faces);

      expect(Math.max(...faceDetails)).toBeLessThan(0.3);
    }
  );

  it('blurs distant faces in a full-size photo', async () => {
    const distantGroup = await sharp(groupPhoto)
      .resize(1920 / 6)
      .extend({
        left: 1500,
        right: 228,
        top: 900,
        bottom: 400,
        background: 'grey',
      })
      .toBuffer();
    const faces = FACES.map(({ left, top, width, height }) => ({
      left: 1500 + left / 6,
      top: 900 + top / 6,
      width: width / 6,
      height: height / 6,
    }));

    const faceDetails = await measureRemainingDetail(distantGroup, faces);

    expect(Math.max(...faceDetails)).toBeLessThan(0.3);
  });
});

// Tests the photo pipeline's result for each kind of uploaded file.

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createPhotoPipeline } from '../photoPipeline';
import { checkBytes } from './support/checkBytes';
import {
  createGpsJpeg,
  createJpeg,
  drawQuadrants,
  getQuadrantColors,
  insertSegment,
} from './support/images';
import { createStubModels } from './support/stubModels';

const PRIVATE_TEXT = '12 Private Lane';
const checker = createPhotoPipeline(createStubModels());

/** Lists the APPn and COM markers of `jpeg`, whose segments contain metadata. */
function listMetadataMarkers(jpeg) {
  const markers = [];
  for (let offset = 2; jpeg[offset + 1] !== 0xda;) {
    markers.push(jpeg[offset + 1]);
    offset += 2 + jpeg.readUInt16BE(offset + 2);
  }
  return markers.filter(marker => marker >= 0xe0);
}

describe('metadata', () => {
  const fixtures = {
    'GPS EXIF': createGpsJpeg,
    XMP: () =>
      drawQuadrants()
        .withXmp(
          `<x:xmpmeta xmlns:x="adobe:ns:meta/">${PRIVATE_TEXT}</x:xmpmeta>`
        )
        .jpeg()
        .toBuffer(),
    IPTC: async () =>
      insertSegment(
        await createJpeg(),
        0xed,
        Buffer.from(
          `Photoshop 3.0\x008BIM\x04\x04\0\0\0\0\0\x14\x1c\x02\x5c\0\x0f${PRIVATE_TEXT}`
        )
      ),
    'an ICC profile': () =>
      drawQuadrants().withIccProfile('p3').jpeg().toBuffer(),
    'a comment': async () =>
      insertSegment(await createJpeg(), 0xfe, Buffer.from(PRIVATE_TEXT)),
    'an embedded thumbnail': async () =>
      insertSegment(
        await createJpeg(),
        0xe0,
        Buffer.concat([Buffer.from('JFXX\0\x10'), await createJpeg(16, 16)])
      ),
  };

  it.each(Object.entries(fixtures))(
    'strips %s from the photo and its thumbnail',
    async (_, createFile) => {
      const bytes = await createFile();

      const { image, thumbnail } = await checkBytes(checker, bytes);

      expect(listMetadataMarkers(bytes)).not.toEqual([]);
      expect(listMetadataMarkers(image)).toEqual([]);
      expect(listMetadataMarkers(thumbnail)).toEqual([]);
    }
  );

  it('drops data after the image, such as the video of a motion photo', async () => {
    const bytes = Buffer.concat([
      await createJpeg(),
      Buffer.from(PRIVATE_TEXT),
    ]);

    const { image } = await checkBytes(checker, bytes);

    expect(image.includes(PRIVATE_TEXT)).toBe(false);
  });
});

describe('pixels', () => {
  it.each([
    [1, 120, ['red', 'green', 'blue', 'white']],
    [2, 120, ['green', 'red', 'white', 'blue']],
    [3, 120, ['white', 'blue', 'green', 'red']],
    [4, 120, ['blue', 'white', 'red', 'green']],
    [5, 80, ['red', 'blue', 'green', 'white']],
    [6, 80, ['blue', 'red', 'white', 'green']],
    [7, 80, ['white', 'green', 'blue', 'red']],
    [8, 80, ['green', 'white', 'red', 'blue']],
  ])('applies EXIF orientation %i', async (orientation, width, colors) => {
    const bytes = await drawQuadrants(120, 80)
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    const photo = await checkBytes(checker, bytes);

    expect(photo.width).toBe(width);
    expect(await getQuadrantColors(photo.image)).toEqual(colors);
  });

  it.each([
    ['CMYK', drawQuadrants().toColourspace('cmyk').jpeg()],
    ['progressive', drawQuadrants().jpeg({ progressive: true })],
  ])('converts a %s file to sRGB', async (_, file) => {
    const { image } = await checkBytes(checker, await file.toBuffer());

    expect(await sharp(image).metadata()).toMatchObject({
      format: 'jpeg',
      space: 'srgb',
    });
    expect(await getQuadrantColors(image)).toEqual([
      'red',
      'green',
      'blue',
      'white',
    ]);
  });

  it('converts a grayscale file to sRGB', async () => {
    const bytes = await drawQuadrants().toColourspace('b-w').jpeg().toBuffer();

    const { image } = await checkBytes(checker, bytes);

    expect(await sharp(image).metadata()).toMatchObject({ space: 'srgb' });
  });

  it.each([
    { input: [4096, 1024], photo: [2048, 512], thumbnailEdge: 216 },
    { input: [1024, 4096], photo: [512, 2048], thumbnailEdge: 216 },
    { input: [600, 400], photo: [600, 400], thumbnailEdge: 216 },
    { input: [300, 100], photo: [300, 100], thumbnailEdge: 100 },
    { input: [1, 1], photo: [1, 1], thumbnailEdge: 1 },
    { input: [8192, 1], photo: [2048, 1], thumbnailEdge: 1 },
  ])(
    'stores $input px as $photo px',
    async ({ input, photo: [width, height], thumbnailEdge }) => {
      const photo = await checkBytes(checker, await createJpeg(...input), {
        shouldBlurFaces: true,
      });

      expect(photo).toMatchObject({ width, height });
      expect(await sharp(photo.image).metadata()).toMatchObject({
        width,
        height,
      });
      expect(await sharp(photo.thumbnail).metadata()).toMatchObject({
        width: thumbnailEdge,
        height: thumbnailEdge,
      });
    }
  );
});

describe('rejections', () => {
  it.each([
    ['HEIC bytes', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['PNG bytes', () => drawQuadrants().png().toBuffer()],
    ['SVG text', () => Buffer.from('<svg width="8" height="8" />')],
    ['an empty file', () => Buffer.alloc(0)],
  ])('rejects %s named .jpg', async (_, createFile) => {
    const result = await checkBytes(checker, await createFile());

    expect(result).toEqual({ status: 'rejected', reason: 'not_jpeg' });
  });

  it.each([
    { width: 600, progressive: false, fraction: 0.02 },
    { width: 600, progressive: false, fraction: 0.5 },
    { width: 600, progressive: false, fraction: 0.99 },
    { width: 600, progressive: true, fraction: 0.9 },
    { width: 5000, progressive: false, fraction: 0.99 },
  ])(
    'rejects a truncated file: %o',
    async ({ width, progressive, fraction }) => {
      const bytes = await drawQuadrants(width, 400)
        .jpeg({ progressive })
        .toBuffer();

      const result = await checkBytes(
        checker,
        bytes.subarray(0, bytes.length * fraction)
      );

      expect(result).toEqual({ status: 'rejected', reason: 'corrupt_image' });
    }
  );

  it.each([
    { progressive: false, marker: 0xc0, megapixels: 50 },
    { progressive: true, marker: 0xc2, megapixels: 13 },
  ])(
    'rejects a header above $megapixels megapixels (progressive: $progressive)',
    async ({ progressive, marker, megapixels }) => {
      const bytes = await drawQuadrants().jpeg({ progressive }).toBuffer();
      const frameHeaderOffset = bytes.indexOf(Buffer.from([0xff, marker]));
      bytes.writeUInt16BE(megapixels * 100 + 1, frameHeaderOffset + 5);
      bytes.writeUInt16BE(10_000, frameHeaderOffset + 7);

      const result = await checkBytes(checker, bytes);

      expect(result).toEqual({ status: 'rejected', reason: 'too_many_pixels' });
    }
  );
});

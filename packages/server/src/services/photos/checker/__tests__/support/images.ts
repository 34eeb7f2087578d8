// Draws the files that the photo tests upload, and inspects the results.

import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const COLOR_NAMES = {
  '100': 'red',
  '010': 'green',
  '001': 'blue',
  '111': 'white',
};

/** Draws four quadrants: red and green at the top, blue and white at the bottom. */
export function drawQuadrants(width = 120, height = 80) {
  return sharp(
    Buffer.from(`
      <svg width="${width}" height="${height}">
        <rect width="50%" height="50%" fill="#d22" />
        <rect x="50%" width="50%" height="50%" fill="#2b2" />
        <rect y="50%" width="50%" height="50%" fill="#24c" />
        <rect x="50%" y="50%" width="50%" height="50%" fill="#fff" />
      </svg>`)
  ).removeAlpha();
}

export function createJpeg(width = 120, height = 80) {
  return drawQuadrants(width, height).jpeg().toBuffer();
}

export function createGpsJpeg() {
  const gps = { GPSLatitudeRef: 'N', GPSLatitude: '41/1 54/1 29/1' };
  return drawQuadrants().withExif({ IFD3: gps }).jpeg().toBuffer();
}

/** Creates a checkerboard of 8 px squares, which blurs to a uniform gray. */
export function createCheckerboardJpeg(width, height) {
  const pixels = new Uint8Array(width * height).map((_, index) =>
    ((index % width) ^ Math.floor(index / width)) & 8 ? 255 : 0
  );
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .jpeg()
    .toBuffer();
}

/** Inserts a marker segment after the start-of-image marker. */
export function insertSegment(jpeg, marker, payload) {
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    header,
    payload,
    jpeg.subarray(2),
  ]);
}

export function readDemoPhoto(fileName) {
  const url = import.meta.resolve(`@vladmandic/face-api/demo/${fileName}`);
  return readFile(new URL(url));
}

export async function getQuadrantColors(jpeg) {
  const pixels = await sharp(jpeg)
    .resize(2, 2, { fit: 'fill' })
    .raw()
    .toBuffer();
  const bits = Array.from(pixels, value => (value < 128 ? 0 : 1)).join('');
  return bits.match(/.../g).map(rgbBits => COLOR_NAMES[rgbBits]);
}

/** The mean difference between horizontally adjacent pixels of `region`. */
export async function measureDetail(jpeg, region) {
  const pixels = await sharp(jpeg).extract(region).greyscale().raw().toBuffer();
  const differences = pixels.map((value, index) =>
    index % region.width === 0 ? 0 : Math.abs(value - pixels[index - 1])
  );
  return differences.reduce((sum, value) => sum + value, 0) / pixels.length;
}

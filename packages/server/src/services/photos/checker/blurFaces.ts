// Covers each face with an ellipse interpolated from a few color samples. Unlike
// a Gaussian blur, this discards the detail, so it cannot be inverted.

import pLimit from 'p-limit';
import type { OverlayOptions } from 'sharp';
import { clipBox, expandBox, type Box } from './boxes';
import { openImage, renderImage, type RgbImage } from './rgbImage';

const SAMPLES_PER_EDGE = 4;
// The opaque part is 1.7 × 0.85 > √2 times the box, so it covers the corners.
const ELLIPSE_SCALE = 1.7;
const OPAQUE_RADIUS_FRACTION = 0.85;
// Half of libuv's thread pool, which file reads and DNS share with sharp.
const OVERLAY_CONCURRENCY = 2;

export async function blurFaces(
  image: RgbImage,
  faces: Box[]
): Promise<RgbImage> {
  if (faces.length === 0) return image;

  const overlays = await pLimit(OVERLAY_CONCURRENCY).map(faces, face =>
    createOverlay(image, face)
  );
  return renderImage(openImage(image).composite(overlays));
}

async function createOverlay(
  image: RgbImage,
  face: Box
): Promise<OverlayOptions> {
  const ellipse = expandBox(face, ELLIPSE_SCALE);
  const region = clipBox(ellipse, image);
  const { left, top, width, height } = region;

  const samples = await renderImage(
    openImage(image)
      .extract(region)
      .resize(SAMPLES_PER_EDGE, SAMPLES_PER_EDGE, { fit: 'fill' })
  );
  const input = await openImage(samples)
    .resize(width, height, { fit: 'fill' })
    .composite([{ input: createMask(ellipse, region), blend: 'dest-in' }])
    .raw()
    .toBuffer();

  return { input, left, top, raw: { width, height, channels: 4 } };
}

function createMask(ellipse: Box, region: Box): Buffer {
  return Buffer.from(`
    <svg width="${region.width}" height="${region.height}">
      <radialGradient id="fade">
        <stop offset="${OPAQUE_RADIUS_FRACTION}" />
        <stop offset="1" stop-opacity="0" />
      </radialGradient>
      <rect x="${ellipse.left - region.left}" y="${ellipse.top - region.top}"
        width="${ellipse.width}" height="${ellipse.height}" fill="url(#fade)" />
    </svg>`);
}

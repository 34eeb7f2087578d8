// Decoded pixels and their conversions. sharp runs on libuv's thread pool.

import sharp, { type Sharp } from 'sharp';
import type { Box, Size } from './boxes';

/** 8-bit sRGB, three channels. Raw pixels cannot carry metadata. */
export interface RgbImage extends Size {
  pixels: Uint8Array;
}

// No photo is processed twice, so cached operations would only hold memory.
sharp.cache(false);

export function openImage({ pixels, width, height }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export async function renderImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });

  return { pixels: data, width: info.width, height: info.height };
}

/** Rotates clockwise, onto a canvas that is large enough for the corners. */
export function rotateImage(
  image: RgbImage,
  degrees: number
): Promise<RgbImage> {
  return renderImage(openImage(image).rotate(degrees));
}

export function stretchToSquare(
  image: RgbImage,
  edgePx: number
): Promise<RgbImage> {
  return renderImage(openImage(image).resize(edgePx, edgePx, { fit: 'fill' }));
}

/** Keeps the aspect ratio of `region` and pads on the right or at the bottom. */
export function extractToSquare(
  image: RgbImage,
  region: Box,
  edgePx: number
): Promise<RgbImage> {
  return renderImage(
    openImage(image)
      .extract(region)
      .resize(edgePx, edgePx, { fit: 'contain', position: 'left top' })
  );
}

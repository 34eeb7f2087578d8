// Decodes an untrusted upload, and encodes the photo and thumbnail to store.

import { MAX_PHOTO_EDGE_PX, MAX_PHOTO_PIXELS } from '@hereabouts/shared';
import sharp from 'sharp';
import type { RejectedPhoto } from '../photoChecker';
import { openImage, renderImage, type RgbImage } from './rgbImage';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const JPEG_QUALITY = 82;
// A card's 72 pt square on a 3x display.
const THUMBNAIL_EDGE_PX = 216;
// A progressive file is not streamed: it takes up to 8 bytes a pixel to decode.
const MAX_PROGRESSIVE_PIXELS = 13_000_000;

interface DecodedPhoto {
  status: 'decoded';
  image: RgbImage;
}

/** The image is upright and at most MAX_PHOTO_EDGE_PX on its long edge. */
export async function decodeJpeg(
  bytes: Uint8Array
): Promise<DecodedPhoto | RejectedPhoto> {
  // Checked first, so that sharp's other decoders never parse an upload.
  if (JPEG_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
    return { status: 'rejected', reason: 'not_jpeg' };
  }

  // sharp's own pixel limit throws the same error type as a corrupt file.
  const jpeg = sharp(bytes, { autoOrient: true, limitInputPixels: false });
  try {
    const { width, height, isProgressive } = await jpeg.metadata();
    const maxPixels = isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_PHOTO_PIXELS;
    if (width * height > maxPixels) {
      return { status: 'rejected', reason: 'too_many_pixels' };
    }

    const image = await renderImage(
      jpeg.resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, {
        fit: 'inside',
        withoutEnlargement: true,
      })
    );
    return { status: 'decoded', image };
  } catch {
    return { status: 'rejected', reason: 'corrupt_image' };
  }
}

export function encodeJpeg(image: RgbImage): Promise<Uint8Array> {
  return openImage(image).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}

export function encodeThumbnail(image: RgbImage): Promise<Uint8Array> {
  const edgePx = Math.min(THUMBNAIL_EDGE_PX, image.width, image.height);

  return openImage(image)
    .resize(edgePx, edgePx, { fit: 'cover' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

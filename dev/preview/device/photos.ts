// The photo stand-in: a file input, a canvas that re-encodes, and Cache Storage
// as the file system. public/photoWorker.js serves the stored files.

import type { PhotoService } from '@hereabouts/mobile/src/services/deviceServices';
import { MAX_PHOTO_EDGE_PX } from '@hereabouts/shared';

const CACHE_NAME = 'device-photos';
const JPEG_QUALITY = 0.85;

void navigator.serviceWorker.register('/photoWorker.js');

async function encodeJpeg(file: Blob): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_PHOTO_EDGE_PX / Math.max(image.width, image.height)
  );
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale)
  );
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  // JPEG has no alpha channel, and transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export const photoService: PhotoService = {
  pickPhotos: (source, maxCount) =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = source === 'library' && maxCount > 1;
      input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
      input.addEventListener('change', () => {
        const uris = [...(input.files ?? [])]
          .slice(0, maxCount)
          .map(file => URL.createObjectURL(file));
        resolve({ status: 'picked', uris });
      });
      input.click();
    }),

  async importPhoto(pickedUri) {
    const response = await fetch(pickedUri);
    const jpeg = await encodeJpeg(await response.blob());
    const uri = `${location.origin}/${CACHE_NAME}/${crypto.randomUUID()}.jpg`;
    const cache = await caches.open(CACHE_NAME);
    await cache.put(uri, new Response(jpeg));
    return uri;
  },

  async deletePhoto(uri) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(uri);
  },

  async appendPhotoPart(formData, uri) {
    const response = await caches.match(uri);
    if (!response) throw new Error(`No imported photo has the URI ${uri}`);
    formData.append('photo', await response.blob(), 'photo.jpg');
  },
};

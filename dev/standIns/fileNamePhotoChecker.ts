// A PhotoChecker without models: it passes every file unchanged, except one
// named reject.jpg.

import type { PhotoChecker } from '@hereabouts/server/services/photos/photoChecker';

export function createFileNamePhotoChecker(): PhotoChecker {
  return {
    checkPhoto: ({ bytes, fileName }) =>
      Promise.resolve({
        status: 'processed',
        image: bytes,
        thumbnail: bytes,
        width: 1,
        height: 1,
        explicitScore: fileName === 'reject.jpg' ? 1 : 0,
      }),
    close: () => Promise.resolve(),
  };
}

// The user-facing message of each PhotoRejectReason.

import type { PhotoRejectReason } from '@hereabouts/shared';

export const PHOTO_REJECT_MESSAGES: Record<PhotoRejectReason, string> = {
  not_jpeg: 'This kind of file can’t be posted.',
  corrupt_image: 'The file is damaged or incomplete.',
  too_many_pixels: 'It’s too large to post.',
  explicit_content: 'It looks explicit, so it can’t be posted.',
};

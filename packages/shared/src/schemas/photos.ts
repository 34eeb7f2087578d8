// Photo uploads. URLs are paths on the API.

import { z } from 'zod';
import { idSchema } from './fields';
import { categorySchema } from './postKinds';

/** The multipart fields beside the `photo` file. */
export const photoUploadFieldsSchema = z.object({
  id: idSchema.optional(),
  category: categorySchema,
});
export type PhotoUploadFields = z.infer<typeof photoUploadFieldsSchema>;

export type PhotoRejectReason =
  'not_jpeg' | 'corrupt_image' | 'too_many_pixels' | 'explicit_content';

export type PhotoUploadResponse =
  | { id: string; check_status: 'passed'; reject_reason: null; url: string }
  | {
      id: string;
      check_status: 'rejected';
      reject_reason: PhotoRejectReason;
      url: null;
    };

export interface Photo {
  id: string;
  url: string;
  thumbnail_url: string;
  width: number;
  height: number;
}

// Photo uploads and downloads.

import { idSchema, photoUploadFieldsSchema } from '@hereabouts/shared';
import { Router } from 'express';
import { z } from 'zod';
import { parsePhotoUpload } from '../middleware/parsePhotoUpload';
import { requireMember } from '../services/auth/permissions';
import type { Dependencies } from '../services/dependencies';
import { PHOTO_VARIANTS } from '../services/photos/photoStorage';
import { readPhoto } from '../services/photos/readPhoto';
import { uploadPhoto } from '../services/photos/uploadPhoto';

const photoParamsSchema = z.object({
  photoId: idSchema,
  variant: z.enum(PHOTO_VARIANTS),
});
const signatureQuerySchema = z
  .object({ expires: z.string(), signature: z.string() })
  .partial();

export function createPhotosRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/photos', async (request, response) => {
    const owner = requireMember(request);
    const file = await parsePhotoUpload(request, response);
    const fields = photoUploadFieldsSchema.parse(request.body);

    response
      .status(201)
      .json(await uploadPhoto(dependencies, owner, file, fields));
  });

  router.get('/photos/:photoId/:variant', async (request, response) => {
    const { photoId, variant } = photoParamsSchema.parse(request.params);
    const signature = signatureQuerySchema.parse(request.query);

    const bytes = await readPhoto(dependencies, photoId, variant, signature);
    // Private, so that no proxy serves the photo after its post is hidden.
    response
      .set('Cache-Control', 'private, max-age=3600')
      .type('jpeg')
      .send(bytes);
  });

  return router;
}

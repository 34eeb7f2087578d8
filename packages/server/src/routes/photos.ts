// Photo uploads and downloads.

import { idSchema, photoUploadFieldsSchema } from '@hereabouts/shared';
import { Router } from 'express';
import { z } from 'zod';
import { parsePhotoUpload } from '../middleware/parsePhotoUpload';
import { requireMember } from '../services/auth/permissions';
import type { Dependencies } from '../services/dependencies';
import { createConcurrencyLimit } from '../services/limits/concurrencyLimit';
import { PHOTO_VARIANTS } from '../services/photos/photoStorage';
import { readPhoto } from '../services/photos/readPhoto';
import { admitUpload, uploadPhoto } from '../services/photos/uploadPhoto';

// A client may send any of the fields after the file.
const leadingFieldsSchema = photoUploadFieldsSchema.partial();
const photoParamsSchema = z.object({
  photoId: idSchema,
  variant: z.enum(PHOTO_VARIANTS),
});
const signatureQuerySchema = z
  .object({ expires: z.string(), signature: z.string() })
  .partial();

export function createPhotosRouter(dependencies: Dependencies): Router {
  const router = Router();
  const uploadLimit = createConcurrencyLimit(16, 'uploads per user');

  router.post('/photos', async (request, response) => {
    const owner = requireMember(request);

    const photo = await uploadLimit.runInSlot(owner.id, async () => {
      const file = await parsePhotoUpload(request, response, async () => {
        const { id } = leadingFieldsSchema.parse(request.body);
        await admitUpload(dependencies, owner, id);
      });
      const fields = photoUploadFieldsSchema.parse(request.body);
      return uploadPhoto(dependencies, owner, file, fields);
    });
    response.status(201).json(photo);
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

// Reads the `photo` file of a multipart request into memory.

import { MAX_PHOTO_BYTES } from '@hereabouts/shared';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError, createValidationError } from '../services/errors/ApiError';
import type { UploadedFile } from '../services/photos/photoChecker';

const LIMITS = {
  fileSize: MAX_PHOTO_BYTES,
  files: 1,
  fields: 4,
  fieldSize: 100,
};

function translateMulterError(error: unknown): ApiError {
  return error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? new ApiError(
        'payload_too_large',
        `photo exceeds ${MAX_PHOTO_BYTES} bytes`
      )
    : createValidationError({
        photo: 'Expected a well-formed multipart body with one file',
      });
}

/**
 * Also fills `request.body` with the other fields. Awaits `admitFile` before it
 * reads the file; if that rejects, so does this, and the file is discarded.
 */
export async function parsePhotoUpload(
  request: Request,
  response: Response,
  admitFile: () => Promise<void>
): Promise<UploadedFile> {
  await new Promise<void>((resolve, reject) => {
    const parseMultipart = multer({
      limits: LIMITS,
      fileFilter(_request, _file, setAccepted) {
        const admission = admitFile();
        admission.catch(reject);
        admission.then(
          () => setAccepted(null, true),
          // Given an error, multer would withhold it until the body has ended.
          () => setAccepted(null, false)
        );
      },
    }).single('photo');

    parseMultipart(request, response, (error: unknown) =>
      error ? reject(translateMulterError(error)) : resolve()
    );
  });

  if (!request.file)
    throw createValidationError({ photo: 'Expected a multipart file' });
  return { bytes: request.file.buffer, fileName: request.file.originalname };
}

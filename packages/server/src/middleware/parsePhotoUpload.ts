// Reads the `photo` file of a multipart request into memory.

import { promisify } from 'node:util';
import { MAX_PHOTO_BYTES } from '@hereabouts/shared';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError, createValidationError } from '../services/errors/ApiError';
import type { UploadedFile } from '../services/photos/photoChecker';

const parseMultipart = promisify(
  multer({
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4, fieldSize: 100 },
  }).single('photo')
);

/** Also fills `request.body` with the other fields. */
export async function parsePhotoUpload(
  request: Request,
  response: Response
): Promise<UploadedFile> {
  try {
    await parseMultipart(request, response);
  } catch (error) {
    if (
      error instanceof multer.MulterError &&
      error.code === 'LIMIT_FILE_SIZE'
    ) {
      throw new ApiError(
        'payload_too_large',
        `photo exceeds ${MAX_PHOTO_BYTES} bytes`
      );
    }
    throw createValidationError({
      photo: 'Expected a well-formed multipart body with one file',
    });
  }

  if (!request.file)
    throw createValidationError({ photo: 'Expected a multipart file' });
  return { bytes: request.file.buffer, fileName: request.file.originalname };
}

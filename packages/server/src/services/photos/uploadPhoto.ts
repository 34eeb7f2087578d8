// Checks and stores an upload. Repeating an id returns the stored outcome.

import { randomUUID } from 'node:crypto';
import {
  CATEGORY_RULES,
  type Author,
  type PhotoUploadFields,
  type PhotoUploadResponse,
} from '@hereabouts/shared';
import type { Row } from '../../db/tables';
import { createIdConflictError } from '../ApiError';
import type { Dependencies } from '../dependencies';
import type { PhotoCheckResult, UploadedFile } from './photoChecker';
import { toSignedPhoto } from './photoView';

const MIN_REJECTED_SCORE = 0.85;
const MIN_FLAGGED_SCORE = 0.5;

function rejectIfExplicit(result: PhotoCheckResult): PhotoCheckResult {
  return result.status === 'processed' &&
    result.explicitScore >= MIN_REJECTED_SCORE
    ? { status: 'rejected', reason: 'explicit_content' }
    : result;
}

/** The row comes before the files, so that no crash leaves an untracked file. */
async function findOrInsertPhoto(
  { clock, database }: Dependencies,
  ownerId: string,
  id: string
): Promise<Row<'photos'>> {
  const photo = await database
    .insertInto('photos')
    .values({ id, owner_id: ownerId, created_at: clock.getNow() })
    .onConflict(conflict => conflict.column('id').doUpdateSet({ id }))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (photo.owner_id !== ownerId) throw createIdConflictError(id);
  return photo;
}

/** Of concurrent uploads with one id, the first to finish is stored. */
async function storeCheckResult(
  { database, photoStorage }: Dependencies,
  photoId: string,
  result: PhotoCheckResult,
  isFaceChecked: boolean
): Promise<Row<'photos'>> {
  return database.transaction().execute(async transaction => {
    const photo = await transaction
      .selectFrom('photos')
      .selectAll()
      .where('id', '=', photoId)
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (photo.check_status !== 'pending') return photo;

    const update = transaction
      .updateTable('photos')
      .where('id', '=', photoId)
      .returningAll();
    if (result.status === 'rejected') {
      return update
        .set({ check_status: 'rejected', reject_reason: result.reason })
        .executeTakeFirstOrThrow();
    }

    await photoStorage.savePhoto(photo.storage_key, result);
    return update
      .set({
        check_status: 'passed',
        width: result.width,
        height: result.height,
        is_face_checked: isFaceChecked,
        is_flagged: result.explicitScore >= MIN_FLAGGED_SCORE,
      })
      .executeTakeFirstOrThrow();
  });
}

export async function uploadPhoto(
  dependencies: Dependencies,
  owner: Author,
  file: UploadedFile,
  { id = randomUUID(), category }: PhotoUploadFields
): Promise<PhotoUploadResponse> {
  await dependencies.rateLimiter.consume('photo', owner.id);

  let photo = await findOrInsertPhoto(dependencies, owner.id, id);
  if (photo.check_status === 'pending') {
    const shouldBlurFaces = CATEGORY_RULES[category].isAlwaysSensitive;
    const result = await dependencies.photoChecker.checkPhoto(file, {
      shouldBlurFaces,
    });
    photo = await storeCheckResult(
      dependencies,
      id,
      rejectIfExplicit(result),
      shouldBlurFaces
    );
  }

  return photo.reject_reason
    ? {
        id,
        check_status: 'rejected',
        reject_reason: photo.reject_reason,
        url: null,
      }
    : {
        id,
        check_status: 'passed',
        reject_reason: null,
        url: toSignedPhoto(dependencies, photo).url,
      };
}

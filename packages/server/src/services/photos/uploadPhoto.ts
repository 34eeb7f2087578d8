// Checks and stores an upload. Repeating an id returns the stored result.

import { randomUUID } from 'node:crypto';
import {
  CATEGORY_RULES,
  type Author,
  type PhotoUploadFields,
  type PhotoUploadResponse,
} from '@hereabouts/shared';
import type { Database } from '../../db/database';
import type { Row } from '../../db/tables';
import { ApiError, createIdConflictError } from '../errors/ApiError';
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

function findCheckedPhoto(
  database: Database,
  id: string
): Promise<Row<'photos'> | undefined> {
  return database
    .selectFrom('photos')
    .selectAll()
    .where('id', '=', id)
    .where('check_status', '!=', 'pending')
    .executeTakeFirst();
}

/** Rejects, before the file is read, an upload that exceeds the hourly limit. */
export async function admitUpload(
  { database, rateLimiter }: Dependencies,
  owner: Author,
  id: string | undefined
): Promise<void> {
  const isRepeat = id !== undefined && (await findCheckedPhoto(database, id));
  if (!isRepeat) await rateLimiter.assertAvailable('photo', owner.id);
}

/** Inserts the row before the files are written, so that a crash orphans no file. */
async function findOrInsertPhoto(
  { clock, database, rateLimiter }: Dependencies,
  ownerId: string,
  id: string
): Promise<Row<'photos'>> {
  const checkedPhoto = await findCheckedPhoto(database, id);
  if (checkedPhoto) return checkedPhoto;

  await rateLimiter.consume('photo', ownerId);
  return database
    .insertInto('photos')
    .values({ id, owner_id: ownerId, created_at: clock.getNow() })
    .onConflict(conflict => conflict.column('id').doUpdateSet({ id }))
    .returningAll()
    .executeTakeFirstOrThrow();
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

/** A failure leaves the photo pending, so that a repeat checks it again. */
async function checkAndStorePhoto(
  dependencies: Dependencies,
  photoId: string,
  file: UploadedFile,
  shouldBlurFaces: boolean
): Promise<Row<'photos'>> {
  const { logger, photoChecker } = dependencies;
  try {
    const result = rejectIfExplicit(
      await photoChecker.checkPhoto(file, { shouldBlurFaces })
    );
    return await storeCheckResult(
      dependencies,
      photoId,
      result,
      shouldBlurFaces
    );
  } catch (error) {
    logger.error({ err: error, photoId }, 'Checking or storing a photo failed');
    throw error instanceof ApiError
      ? error
      : new ApiError(
          'service_unavailable',
          `Photo ${photoId} could not be checked or stored`
        );
  }
}

export async function uploadPhoto(
  dependencies: Dependencies,
  owner: Author,
  file: UploadedFile,
  { id = randomUUID(), category }: PhotoUploadFields
): Promise<PhotoUploadResponse> {
  let photo = await findOrInsertPhoto(dependencies, owner.id, id);
  if (photo.owner_id !== owner.id) throw createIdConflictError(id);

  if (photo.check_status === 'pending') {
    const shouldBlurFaces = CATEGORY_RULES[category].isAlwaysSensitive;
    photo = await checkAndStorePhoto(dependencies, id, file, shouldBlurFaces);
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

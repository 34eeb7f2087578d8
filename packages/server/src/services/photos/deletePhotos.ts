// Deletes photos: first the files, then the row, so that a failure can be retried.

import { DAY_MS } from '@hereabouts/shared';
import type { Dependencies } from '../dependencies';
import { runForEach } from '../queue/runForEach';
import { IS_UNATTACHED } from './attachPhotos';

const UNATTACHED_PHOTO_LIFETIME_MS = DAY_MS;

interface StoredPhoto {
  id: string;
  storage_key: string;
}

export async function deletePhotos(
  { database, photoStorage }: Dependencies,
  photos: StoredPhoto[]
): Promise<void> {
  for (const photo of photos) {
    await photoStorage.deletePhoto(photo.storage_key);
    await database.deleteFrom('photos').where('id', '=', photo.id).execute();
  }
}

/** Only logs an error: `photos` are unattached, so deleteUnattachedPhotos retries them. */
export async function deleteDetachedPhotos(
  dependencies: Dependencies,
  photos: StoredPhoto[]
): Promise<void> {
  try {
    await deletePhotos(dependencies, photos);
  } catch (error) {
    dependencies.logger.error(
      { err: error },
      'Deleting detached photos failed'
    );
  }
}

export async function deleteUnattachedPhotos(
  dependencies: Dependencies
): Promise<void> {
  const { clock, database } = dependencies;
  const photos = await database
    .selectFrom('photos')
    .select('id')
    .where(IS_UNATTACHED)
    .where(
      'created_at',
      '<=',
      new Date(clock.getNow().getTime() - UNATTACHED_PHOTO_LIFETIME_MS)
    )
    .execute();
  await runForEach(photos, ({ id }) => deleteIfUnattached(dependencies, id));
}

/** The row lock prevents attachPhoto from attaching a photo that is being deleted. */
async function deleteIfUnattached(
  dependencies: Dependencies,
  photoId: string
): Promise<void> {
  await dependencies.database.transaction().execute(async transaction => {
    const photos = await transaction
      .selectFrom('photos')
      .select(['id', 'storage_key'])
      .where('id', '=', photoId)
      .where(IS_UNATTACHED)
      .forUpdate()
      .execute();
    await deletePhotos({ ...dependencies, database: transaction }, photos);
  });
}

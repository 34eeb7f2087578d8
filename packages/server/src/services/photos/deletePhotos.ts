// Deletes photos. Files go before rows, so that a failure can be retried.

import { DAY_MS } from '@hereabouts/shared';
import type { Dependencies } from '../dependencies';
import { runForEach } from '../queue/runForEach';

const UNATTACHED_PHOTO_LIFETIME_MS = DAY_MS;

export async function deletePhotos(
  { database, photoStorage }: Dependencies,
  photos: { id: string; storage_key: string }[]
): Promise<void> {
  for (const photo of photos) {
    await photoStorage.deletePhoto(photo.storage_key);
    await database.deleteFrom('photos').where('id', '=', photo.id).execute();
  }
}

export async function deleteUnattachedPhotos(
  dependencies: Dependencies
): Promise<void> {
  const { clock, database } = dependencies;
  const photos = await database
    .selectFrom('photos')
    .select('id')
    .where('post_id', 'is', null)
    .where(
      'created_at',
      '<=',
      new Date(clock.getNow().getTime() - UNATTACHED_PHOTO_LIFETIME_MS)
    )
    .execute();
  await runForEach(photos, ({ id }) => deleteIfUnattached(dependencies, id));
}

/** The row lock keeps a post from attaching a photo that is being deleted. */
async function deleteIfUnattached(
  dependencies: Dependencies,
  photoId: string
): Promise<void> {
  await dependencies.database.transaction().execute(async transaction => {
    const photos = await transaction
      .selectFrom('photos')
      .select(['id', 'storage_key'])
      .where('id', '=', photoId)
      .where('post_id', 'is', null)
      .forUpdate()
      .execute();
    await deletePhotos({ ...dependencies, database: transaction }, photos);
  });
}

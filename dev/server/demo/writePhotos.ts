// Renders a demo post's illustrations and stores them as its photos.

import type { Dependencies } from '@hereabouts/server/services/dependencies';
import { attachPhotos } from '@hereabouts/server/services/photos/attachPhotos';
import type { PostRow } from '@hereabouts/server/services/posts/postChanges';
import sharp from 'sharp';
import { createDemoId } from './demoIds';

const PHOTO_SIZE = { width: 1200, height: 900 };
const THUMBNAIL_EDGE_PX = 300;

async function renderIllustration(markup: string) {
  const svg = Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 600"
      width="${PHOTO_SIZE.width}" height="${PHOTO_SIZE.height}"
      stroke-linecap="round" stroke-linejoin="round">${markup}</svg>`);
  const [image, thumbnail] = await Promise.all([
    sharp(svg).jpeg({ quality: 90 }).toBuffer(),
    sharp(svg)
      .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX)
      .jpeg({ quality: 90 })
      .toBuffer(),
  ]);
  return { image, thumbnail };
}

export async function writePhotos(
  { database, photoStorage }: Dependencies,
  post: PostRow,
  illustrations: string[]
): Promise<void> {
  const photoIds = [];
  for (const markup of illustrations) {
    const id = createDemoId(post.id + markup);
    await photoStorage.savePhoto(id, await renderIllustration(markup));
    await database
      .insertInto('photos')
      .values({
        id,
        storage_key: id,
        owner_id: post.author_id,
        ...PHOTO_SIZE,
        check_status: 'passed',
        is_face_checked: true,
        created_at: post.created_at,
      })
      .execute();
    photoIds.push(id);
  }
  await attachPhotos(database, post, photoIds);
}

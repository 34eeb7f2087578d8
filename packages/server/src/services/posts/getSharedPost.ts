// Reads the data of GET /p/:id, as a signed-out viewer.

import {
  getDisplayPosition,
  type Place,
  type Post,
  type PostUpdate,
} from '@hereabouts/shared';
import type { Dependencies } from '../dependencies';
import { listUpdates } from '../updates/listUpdates';
import { SIGNED_OUT_VIEWER } from './postView';
import { getPost } from './readPosts';

export interface SharedPost {
  post: Post;
  place: Place | null;
  /** Newest first. */
  updates: PostUpdate[];
}

const MAX_UPDATE_COUNT = 3;

export async function getSharedPost(
  dependencies: Dependencies,
  postId: string
): Promise<SharedPost> {
  const post = await getPost(dependencies, SIGNED_OUT_VIEWER, postId);
  const [place, { updates }] = await Promise.all([
    dependencies.gazetteer.reverseGeocode(getDisplayPosition(post)),
    listUpdates(dependencies, null, postId, {}),
  ]);
  return { post, place, updates: updates.slice(0, MAX_UPDATE_COUNT) };
}

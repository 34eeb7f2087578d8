// Edits a post. The votes were cast on the old content, so they are deleted.

import { isDeepStrictEqual } from 'node:util';
import {
  createPostSearchText,
  EDIT_WINDOW_MS,
  isEditWindowOpen,
  MINUTE_MS,
  postKindSchema,
  type Author,
  type Post,
  type UpdatePostRequest,
} from '@hereabouts/shared';
import { lockActiveUser } from '../accounts/users';
import { ApiError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { flagPostText } from '../moderation/autoFlags';
import { allowRepeatedReports } from '../moderation/reports';
import { publishVoteChanged } from '../votes/voteEvents';
import { assertValidTimeWindow } from './assertValidTimeWindow';
import {
  applyPostChanges,
  assertPostNotEnded,
  lockOwnPost,
  type PostRow,
} from './postChanges';
import { publishPostUpdated, publishVoteCounts } from './postEvents';
import { getPost } from './readPosts';
import { schedulePostStart } from './schedulePostStart';

function mergeContent(post: PostRow, request: UpdatePostRequest) {
  const content = {
    title: request.title ?? post.title,
    body: request.body ?? post.body,
    details: postKindSchema.parse({
      category: post.category,
      details: request.details ?? post.details,
    }).details,
    starts_at: new Date(request.starts_at ?? post.starts_at),
    ends_at: new Date(request.ends_at ?? post.ends_at),
  };
  return { ...content, search_text: createPostSearchText(content) };
}

export async function editPost(
  dependencies: Dependencies,
  author: Author,
  postId: string,
  request: UpdatePostRequest
): Promise<Post> {
  const now = dependencies.clock.getNow();

  const change = await dependencies.database
    .transaction()
    .execute(async transaction => {
      await lockActiveUser(transaction, author.id);
      const post = await lockOwnPost(transaction, author.id, postId);
      const storedContent = mergeContent(post, {});
      const content = mergeContent(post, request);
      if (isDeepStrictEqual(content, storedContent)) return null;

      if (!isEditWindowOpen(post.created_at, now)) {
        throw new ApiError(
          'edit_window_closed',
          `A post can be edited for ${EDIT_WINDOW_MS / MINUTE_MS} minutes after created_at`
        );
      }
      assertPostNotEnded(post, now);
      assertValidTimeWindow(content.starts_at, content.ends_at, now);

      const deletedVotes = await transaction
        .deleteFrom('votes')
        .where('post_id', '=', postId)
        .returning('user_id')
        .execute();
      const editedPost = await applyPostChanges(
        transaction,
        post,
        content,
        now
      );
      if (post.starts_at > now || editedPost.starts_at > now)
        await schedulePostStart(transaction, editedPost);
      await flagPostText(transaction, editedPost);
      await allowRepeatedReports(transaction, postId);
      return { editedPost, voterIds: deletedVotes.map(vote => vote.user_id) };
    });

  if (change)
    publishVoteChanged(dependencies, change.voterIds, change.editedPost);
  if (change && !change.editedPost.hidden_by) {
    await publishPostUpdated(dependencies, postId);
    await publishVoteCounts(dependencies, change.editedPost);
  }
  return getPost(dependencies, { id: author.id, position: null }, postId);
}

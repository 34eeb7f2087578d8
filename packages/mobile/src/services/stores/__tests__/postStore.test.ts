import { QueryClient } from '@tanstack/react-query';
import {
  CITY_CENTER,
  createAuthor,
  createPost,
  createStateEvent,
  NOW,
  offsetNorth,
} from '../../../__tests__/support/factories';
import { createPin } from '../../../__tests__/support/mapFactories';
import {
  applyPostEvent,
  applyRemovalEvent,
  applyStateEvent,
} from '../../realtime/postEvents';
import { evictPosts } from '../evictPosts';
import { getPostQueryOptions } from '../postQueries';
import {
  createResponseSource,
  mergePosts,
  postStore,
  resetPostStore,
  selectPost,
  storePost,
} from '../postStore';
import { applyBlock } from '../viewerChanges';

const post = createPost();

function getStoredPost(postId = post.id) {
  return selectPost(postStore.getState(), postId);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  resetPostStore('viewer');
});

describe('mergePosts', () => {
  it('applies an event that arrived before the post', () => {
    applyStateEvent(createStateEvent(post, { confirm_count: 1 }));

    storePost(post);

    expect(getStoredPost().confirm_count).toBe(1);
  });

  it('applies a removal that arrived before the post', () => {
    applyRemovalEvent({ post_id: post.id, revision: 1 });

    storePost(post);

    expect(getStoredPost()).toBeUndefined();
  });

  it('merges the title of an older edit with the state of a newer pin', () => {
    storePost(post);
    mergePosts(
      [createPin({ id: post.id, state: 'verified', revision: 4 })],
      createResponseSource()
    );

    applyPostEvent({ ...post, title: 'Edited', revision: 1 });

    expect(getStoredPost()).toMatchObject({
      title: 'Edited',
      state: 'verified',
    });
  });

  it('preserves viewer_vote when a newer event contains the signed-out view', () => {
    storePost({ ...post, viewer_vote: 'confirm' });

    applyPostEvent({ ...post, revision: 1 });

    expect(getStoredPost().viewer_vote).toBe('confirm');
  });

  it('applies viewer_vote from a response with the same revision as an earlier event', () => {
    applyPostEvent({ ...post, revision: 1 });

    storePost({ ...post, viewer_vote: 'confirm', revision: 1 });

    expect(getStoredPost().viewer_vote).toBe('confirm');
  });

  it('ignores viewer_vote in a response to another account', () => {
    const source = createResponseSource();
    resetPostStore('other-viewer');

    mergePosts([{ ...post, viewer_vote: 'confirm' }], source);

    expect(getStoredPost().viewer_vote).toBeNull();
  });

  it('preserves the object identity of a post when a response has equal values', () => {
    storePost(post);
    const storedPost = getStoredPost();

    storePost(JSON.parse(JSON.stringify(post)));

    expect(getStoredPost()).toBe(storedPost);
  });
});

describe('a post:state event with a whole post and without id and update_count', () => {
  const { id, update_count, ...fields } = createPost({ revision: 2 });

  it('inserts an unknown post with update_count 0', () => {
    applyStateEvent({ post_id: id, ...fields });

    expect(getStoredPost(id)).toMatchObject({ id, update_count: 0 });
  });

  it('resets a stored update_count to 0', () => {
    storePost({ id, ...fields, update_count: update_count + 1, revision: 1 });

    applyStateEvent({ post_id: id, ...fields });

    expect(getStoredPost(id).update_count).toBe(0);
  });
});

describe('evictPosts with 5,001 posts, each 1 m farther than the previous', () => {
  const posts = Array.from({ length: 5_001 }, (_, index) =>
    createPost({ position: offsetNorth(CITY_CENTER, index) })
  );

  beforeEach(() => mergePosts(posts, createResponseSource()));

  it('retains the nearest 4,000', () => {
    evictPosts(new QueryClient(), CITY_CENTER);

    expect(postStore.getState().entries.size).toBe(4_000);
    expect(posts.findIndex(({ id }) => !getStoredPost(id))).toBe(4_000);
  });

  it('retains the farthest post while it is open', () => {
    const queryClient = new QueryClient();
    const { id } = posts.at(-1);
    queryClient.setQueryData(getPostQueryOptions(id).queryKey, true);

    evictPosts(queryClient, CITY_CENTER);

    expect(getStoredPost(id)).toBeDefined();
  });
});

describe('applyBlock', () => {
  const author = createAuthor();

  it.each([
    ['questions', { questions: [{ author }] }],
    ['thread', { author: createAuthor(), answers: [{ author }] }],
  ])('clears a cached %s query that contains the author', async (key, data) => {
    const queryClient = new QueryClient();
    queryClient.setQueryData([key], data);

    await applyBlock(queryClient, author.id);

    expect(queryClient.getQueryData([key])).toBeUndefined();
  });
});

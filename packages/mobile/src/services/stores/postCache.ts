// Keeps every cached copy of a post in step: feed, saved feed, profile, detail
// and map.

import {
  isTrustState,
  type MapPin,
  type MapResponse,
  type Post,
  type ServerEventPayloads,
} from '@hereabouts/shared';
import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import { QUERY_KEYS } from '../api/queryKeys';

interface PostPages {
  pages: { posts: Post[]; nearest_posts?: Post[] }[];
}

// The saved feed is last, because its copy of a post is the oldest.
const PAGED_QUERY_KEYS = [
  QUERY_KEYS.feed,
  QUERY_KEYS.ownPosts,
  QUERY_KEYS.offlineFeed,
];

function mapPostLists(
  data: PostPages,
  transform: (posts: Post[]) => Post[]
): PostPages {
  return {
    ...data,
    pages: data.pages.map(page => ({
      ...page,
      posts: transform(page.posts),
      nearest_posts: transform(page.nearest_posts ?? []),
    })),
  };
}

function listPosts(data: PostPages | undefined): Post[] {
  return (
    data?.pages.flatMap(page => [
      ...page.posts,
      ...(page.nearest_posts ?? []),
    ]) ?? []
  );
}

/** An unchanged post keeps its identity, so its card does not re-render. */
function chooseNewerPost(cachedPost: Post | undefined, post: Post): Post {
  return cachedPost && cachedPost.revision > post.revision
    ? cachedPost
    : replaceEqualDeep(cachedPost, post);
}

/** Stops a slow response or a late event from undoing a newer trust state. */
export function preferNewerPosts(queryClient: QueryClient): void {
  queryClient.setQueryDefaults([QUERY_KEYS.post], {
    structuralSharing: (cached, next) =>
      chooseNewerPost(cached as Post | undefined, next as Post),
  });
  for (const key of PAGED_QUERY_KEYS) {
    queryClient.setQueryDefaults([key], {
      structuralSharing(cached, next) {
        const cachedPosts = new Map(
          listPosts(cached as PostPages | undefined).map(post => [
            post.id,
            post,
          ])
        );
        return replaceEqualDeep(
          cached,
          mapPostLists(next as PostPages, posts =>
            posts.map(post => chooseNewerPost(cachedPosts.get(post.id), post))
          )
        );
      },
    });
  }
}

/** Looks in the cached lists, so that a detail opens without waiting. */
export function findListedPost(
  queryClient: QueryClient,
  postId: string
): Post | undefined {
  return PAGED_QUERY_KEYS.flatMap(key =>
    queryClient.getQueriesData<PostPages>({ queryKey: [key] })
  )
    .flatMap(([, data]) => listPosts(data))
    .find(post => post.id === postId);
}

function updatePostLists(
  queryClient: QueryClient,
  key: string,
  postId: string,
  transform: (posts: Post[]) => Post[]
): void {
  // An updater that returns undefined leaves the query untouched.
  queryClient.setQueriesData<PostPages>({ queryKey: [key] }, data =>
    data && listPosts(data).some(post => post.id === postId)
      ? mapPostLists(data, transform)
      : undefined
  );
}

function updateCachedPost(
  queryClient: QueryClient,
  postId: string,
  transform: (post: Post) => Post
): void {
  queryClient.setQueryData<Post>(
    [QUERY_KEYS.post, postId],
    post => post && transform(post)
  );
  for (const key of PAGED_QUERY_KEYS) {
    updatePostLists(queryClient, key, postId, posts =>
      posts.map(post => (post.id === postId ? transform(post) : post))
    );
  }
}

/** A null `state` removes the pin. */
function setPinState(
  queryClient: QueryClient,
  postId: string,
  state: MapPin['state'] | null
): void {
  queryClient.setQueriesData<MapResponse>(
    { queryKey: [QUERY_KEYS.map] },
    data => {
      if (!data?.pins.some(pin => pin.id === postId && pin.state !== state))
        return undefined;
      const pins = state
        ? data.pins.map(pin => (pin.id === postId ? { ...pin, state } : pin))
        : data.pins.filter(pin => pin.id !== postId);
      return { ...data, pins };
    }
  );
}

/** Stores the response to one of the viewer's own writes. */
export function storePost(queryClient: QueryClient, post: Post): void {
  const newestPost = chooseNewerPost(
    findListedPost(queryClient, post.id),
    queryClient.setQueryData<Post>([QUERY_KEYS.post, post.id], post) ?? post
  );
  // An event may have overtaken the response, but no event carries viewer_vote.
  updateCachedPost(queryClient, post.id, cachedPost => ({
    ...chooseNewerPost(cachedPost, newestPost),
    viewer_vote: post.viewer_vote,
  }));
  setPinState(
    queryClient,
    post.id,
    isTrustState(newestPost.state) ? newestPost.state : null
  );
}

export function applyPostState(
  queryClient: QueryClient,
  { post_id, ...trust }: ServerEventPayloads['post:state']
): void {
  updateCachedPost(queryClient, post_id, post => ({ ...post, ...trust }));
  setPinState(
    queryClient,
    post_id,
    isTrustState(trust.state) ? trust.state : null
  );
}

/** The event lacks the author-only fields, so the cached ones stay. */
export function applyPostEdit(
  queryClient: QueryClient,
  editedPost: Post
): void {
  updateCachedPost(queryClient, editedPost.id, post => ({
    ...post,
    ...editedPost,
  }));
}

/** Detail and profile refetch, because they still show an ended post. */
export function removePost(queryClient: QueryClient, postId: string): void {
  for (const key of [QUERY_KEYS.feed, QUERY_KEYS.offlineFeed]) {
    updatePostLists(queryClient, key, postId, posts =>
      posts.filter(post => post.id !== postId)
    );
  }
  setPinState(queryClient, postId, null);
  void queryClient.invalidateQueries({ queryKey: [QUERY_KEYS.post, postId] });
  if (findListedPost(queryClient, postId))
    void queryClient.invalidateQueries({ queryKey: [QUERY_KEYS.ownPosts] });
}

/** Refetches every list, after a write that changes which posts are in them. */
export function invalidatePostLists(queryClient: QueryClient): void {
  for (const key of [...PAGED_QUERY_KEYS, QUERY_KEYS.map]) {
    void queryClient.invalidateQueries({ queryKey: [key] });
  }
}

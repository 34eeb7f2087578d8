// Queries that merge their responses into the post store. react-query caches
// only their cursors and room ids.

import {
  compareFeedSortKeys,
  getFeedSortKey,
  getTabWindow,
  matchesWorldwide,
  calculatePostDistanceM,
  NEAREST_POST_COUNT,
  type FeedSortKey,
  type Follow,
  type PageQuery,
  type Position,
} from '@hereabouts/shared';
import {
  infiniteQueryOptions,
  queryOptions,
  skipToken,
  type QueryClient,
} from '@tanstack/react-query';
import { fetchFeed, fetchMap } from '../api/feed';
import { fetchFollows } from '../api/follows';
import { findPost } from '../api/posts';
import { fetchOwnPosts } from '../api/profile';
import { QUERY_KEYS } from '../api/queryKeys';
import { getNow } from './clock';
import {
  createCardSelector,
  createPinSelector,
  resolveSearch,
  selectLivePosts,
  type ListCoverage,
  type PostSearch,
} from './postLists';
import {
  createResponseSource,
  markPostsMissing,
  mergePosts,
  postStore,
  type PostSource,
} from './postStore';

interface PageEnd {
  cursor: string;
  /** The sort key of the page's last post. */
  sortKey: FeedSortKey;
}

interface FeedPage {
  /** Null on the last page. */
  end: PageEnd | null;
  coverage: ListCoverage;
  hasNearestPosts: boolean;
  roomIds: string[];
}

interface RequestContext {
  client: QueryClient;
  signal: AbortSignal;
}

type CenteredSearch = PostSearch & { center: Position };

export const followsQueryOptions = queryOptions({
  queryKey: [QUERY_KEYS.follows],
  queryFn: fetchFollows,
});

async function loadFollows(
  search: PostSearch,
  client: QueryClient
): Promise<Follow[]> {
  return search.followed ? client.query(followsQueryOptions) : [];
}

function getCoverage(
  { tab }: PostSearch,
  now: Date,
  { reportedAtMs }: PostSource
): ListCoverage {
  return {
    reportedAtMs,
    startsBeforeMs: getTabWindow(tab, now).startsBefore.getTime(),
  };
}

async function loadFeedPage(
  search: CenteredSearch,
  previousEnd: PageEnd | null,
  { client, signal }: RequestContext
): Promise<FeedPage> {
  const { center, ...filters } = search;
  const source = createResponseSource();
  const now = getNow();
  const [response, follows] = await Promise.all([
    fetchFeed({ ...center, ...filters, cursor: previousEnd?.cursor }, signal),
    loadFollows(search, client),
  ]);
  const posts = [...response.posts, ...response.nearest_posts];
  mergePosts(posts, source);

  const feedSearch = resolveSearch(search, now);
  const lastPost = response.posts.at(-1);
  const end =
    response.next_cursor && lastPost
      ? {
          cursor: response.next_cursor,
          sortKey: getFeedSortKey(lastPost, feedSearch),
        }
      : null;
  const lastNearestPost = response.nearest_posts.at(-1);

  // A stored post that the page omits changed without an event being received.
  const state = postStore.getState();
  const selectCards = createCardSelector(search, follows, state.userId);
  const expectedPosts = lastNearestPost
    ? selectLivePosts(state, now).filter(
        post =>
          matchesWorldwide(post, feedSearch) &&
          (posts.length < NEAREST_POST_COUNT ||
            calculatePostDistanceM(center, post) <=
              calculatePostDistanceM(center, lastNearestPost))
      )
    : selectCards(state, now).filter(
        card =>
          (!previousEnd ||
            compareFeedSortKeys(card, previousEnd.sortKey) > 0) &&
          (!end || compareFeedSortKeys(card, end.sortKey) <= 0)
      );
  markPostsMissing(expectedPosts, 'unlisted', source);

  return {
    end,
    coverage: getCoverage(search, now, source),
    hasNearestPosts: lastNearestPost !== undefined,
    roomIds: response.room_ids,
  };
}

async function loadPins(
  search: CenteredSearch,
  { client, signal }: RequestContext
) {
  const { center, ...filters } = search;
  const source = createResponseSource();
  const now = getNow();
  const [response, follows] = await Promise.all([
    fetchMap({ ...center, ...filters }, signal),
    loadFollows(search, client),
  ]);
  mergePosts(response.pins, { ...source, userId: null });

  const maxDistanceM = response.is_truncated
    ? Math.max(...response.pins.map(pin => calculatePostDistanceM(center, pin)))
    : null;
  const selectPins = createPinSelector(search, follows, maxDistanceM);
  markPostsMissing(selectPins(postStore.getState(), now), 'unlisted', source);

  return {
    coverage: getCoverage(search, now, source),
    maxDistanceM,
    roomIds: response.room_ids,
  };
}

/** Resolves with whether the viewer may read the post. */
export async function loadPost(postId: string): Promise<boolean> {
  const source = createResponseSource();
  const post = await findPost(postId);
  if (post) mergePosts([post], source);
  else markPostsMissing([{ id: postId }], 'not_found', source);
  return post !== null;
}

/** Ignores errors, because any later response that contains the post updates it too. */
export function reloadPost(postId: string): void {
  loadPost(postId).catch(() => null);
}

export async function loadOwnPostsPage(query: PageQuery) {
  const source = createResponseSource();
  const { posts, next_cursor } = await fetchOwnPosts(query);
  mergePosts(posts, source);
  return { postIds: posts.map(post => post.id), next_cursor };
}

export function getFeedQueryOptions(search: PostSearch, searchId: string) {
  const { center } = search;
  return infiniteQueryOptions({
    queryKey: [QUERY_KEYS.feed, searchId, search],
    queryFn: center
      ? context =>
          loadFeedPage({ ...search, center }, context.pageParam, context)
      : skipToken,
    initialPageParam: null as PageEnd | null,
    getNextPageParam: (page: FeedPage) => page.end,
    meta: { searchId },
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.meta?.searchId === searchId ? previousData : undefined,
    // postStore caches the posts.
    gcTime: 0,
    // Data exists only while another list observes the query and receives its events.
    refetchOnMount: false,
  });
}

export function getMapQueryOptions(search: PostSearch, searchId: string) {
  const { center } = search;
  return queryOptions({
    queryKey: [QUERY_KEYS.map, searchId, search],
    queryFn: center
      ? context => loadPins({ ...search, center }, context)
      : skipToken,
    meta: { searchId },
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.meta?.searchId === searchId ? previousData : undefined,
    gcTime: 0,
  });
}

export function getPostQueryOptions(postId: string) {
  return queryOptions({
    queryKey: [QUERY_KEYS.post, postId],
    queryFn: () => loadPost(postId),
    gcTime: 0,
  });
}

/** Refetches the feed and the map after a change without an event, such as a follow. */
export function invalidatePostLists(queryClient: QueryClient): void {
  for (const key of [QUERY_KEYS.feed, QUERY_KEYS.map])
    void queryClient.invalidateQueries({ queryKey: [key] });
}

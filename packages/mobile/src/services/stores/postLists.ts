// Pure selectors that derive cards and pins from the post store, the search and
// the time.

import {
  calculateDistanceM,
  compareFeedSortKeys,
  getDisplayPosition,
  getFeedSortKey,
  getTabWindow,
  isTrustState,
  matchesSearch,
  matchesWorldwide,
  selectNearestPosts,
  sortInFeedOrder,
  type FeedSearch,
  type FeedSortKey,
  type Follow,
  type MapPin,
  type MapQuery,
  type Position,
} from '@hereabouts/shared';
import { startOfDay } from 'date-fns/startOfDay';
import { isWholePost, selectPost, type PostStoreState } from './postStore';

export interface PostSearch extends Omit<MapQuery, 'lat' | 'lng'> {
  /** Null without a position or a manual area. Posts at any distance then match. */
  center: Position | null;
}

export interface FeedCard extends FeedSortKey {
  isOwnPost: boolean;
}

/** Makes the order of saved posts deterministic while `center` is null. */
const FALLBACK_CENTER: Position = { lat: 0, lng: 0 };

export function resolveSearch(search: PostSearch, now: Date): FeedSearch {
  return {
    ...search,
    ...(search.center ?? FALLBACK_CENTER),
    window: getTabWindow(search.tab, now),
  };
}

/** Returns the listed pins that have not ended. `isWholePost` narrows them to posts. */
export function selectLivePosts(state: PostStoreState, now: Date): MapPin[] {
  const nowTimestamp = now.toISOString();
  return [...state.entries.values()]
    .filter(({ status }) => status === 'current' || status === 'saved')
    .map(entry => entry.fields)
    .filter((fields): fields is MapPin => 'ends_at' in fields)
    .filter(post => isTrustState(post.state) && post.ends_at > nowTimestamp);
}

function filterMatches<Item extends MapPin>(
  posts: Item[],
  search: PostSearch,
  follows: Follow[],
  now: Date
): Item[] {
  const feedSearch = resolveSearch(search, now);
  return posts.filter(post =>
    search.center
      ? matchesSearch(post, feedSearch, follows)
      : !search.followed && matchesWorldwide(post, feedSearch)
  );
}

/** `maxDistanceM` is the distance at which a truncated response ends. */
export function selectPins(
  state: PostStoreState,
  search: PostSearch,
  follows: Follow[],
  now: Date,
  maxDistanceM: number | null
): MapPin[] {
  const { center } = search;
  const pins = filterMatches(selectLivePosts(state, now), search, follows, now);
  return pins.filter(
    pin =>
      !center ||
      maxDistanceM === null ||
      calculateDistanceM(center, getDisplayPosition(pin)) <= maxDistanceM
  );
}

/** Returns the matching cards in feed order. */
export function selectCards(
  state: PostStoreState,
  search: PostSearch,
  follows: Follow[],
  now: Date
): FeedCard[] {
  const feedSearch = resolveSearch(search, now);
  const posts = selectLivePosts(state, now).filter(isWholePost);
  return filterMatches(posts, search, follows, now)
    .map(post => ({
      ...getFeedSortKey(post, feedSearch),
      isOwnPost: post.author.id === state.userId,
    }))
    .sort(compareFeedSortKeys);
}

/** Returns the ids of the stored posts for the "Nearest to you" section. */
export function selectNearestPostIds(
  state: PostStoreState,
  search: PostSearch,
  now: Date
): string[] {
  const posts = selectLivePosts(state, now).filter(isWholePost);
  return selectNearestPosts(
    posts,
    filterMatches(posts, search, [], now),
    resolveSearch(search, now)
  ).map(post => post.id);
}

/** Returns the minimum `reportedAtMs` of the `saved` posts in `postIds`, or null. */
export function selectSavedAtMs(
  state: PostStoreState,
  postIds: string[]
): number | null {
  const times = postIds.flatMap(postId => {
    const entry = state.entries.get(postId);
    return entry?.status === 'saved' ? entry.reportedAtMs : [];
  });
  return times.length > 0 ? Math.min(...times) : null;
}

/** Earliest local day first. Within a day, `postIds` keep their order. */
export function groupByStartDay(state: PostStoreState, postIds: string[]) {
  const postIdsByDay = new Map<number, string[]>();
  for (const post of postIds.flatMap(id => selectPost(state, id) ?? [])) {
    const dayStartMs = startOfDay(post.starts_at).getTime();
    postIdsByDay.set(dayStartMs, [
      ...(postIdsByDay.get(dayStartMs) ?? []),
      post.id,
    ]);
  }
  return [...postIdsByDay]
    .map(([dayStartMs, ids]) => ({ dayStartMs, postIds: ids }))
    .sort((first, second) => first.dayStartMs - second.dayStartMs);
}

export function sortByDistance<Item extends MapPin>(
  posts: Item[],
  center: Position | null
): Item[] {
  return sortInFeedOrder(posts, {
    ...(center ?? FALLBACK_CENTER),
    followed: true,
  });
}

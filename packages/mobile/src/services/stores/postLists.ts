// Pure selectors that derive cards and pins from the post store, the search and
// the time.

import {
  calculatePostDistanceM,
  compareFeedSortKeys,
  createTabWindowFilter,
  getFeedSortKey,
  getTabWindow,
  isTrustState,
  matchesSearch,
  matchesWorldwide,
  mayHaveNearestPosts,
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
import { memoizeByReference } from './memoizeByReference';
import {
  isWholePost,
  selectPost,
  type PostEntry,
  type PostFields,
  type PostStoreState,
} from './postStore';

export interface PostSearch extends Omit<MapQuery, 'lat' | 'lng'> {
  /** Null without a position or a manual area. The area is then `savedAreaPostIds`. */
  center: Position | null;
}

export interface FeedCard extends FeedSortKey {
  isOwnPost: boolean;
}

/** The time of a list's last response, and the end of its window of start times. */
export interface ListCoverage {
  reportedAtMs: number;
  startsBeforeMs: number;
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

/** Returns false if only events without a position have reported the post. */
function hasPinFields(fields: PostFields): fields is MapPin {
  return 'ends_at' in fields;
}

function getListedPost({ status, fields }: PostEntry): MapPin | null {
  return status === 'listed' && hasPinFields(fields) ? fields : null;
}

/** Returns the listed pins that have not ended. `isWholePost` narrows them to posts. */
export function selectLivePosts(state: PostStoreState, now: Date): MapPin[] {
  const nowTimestamp = now.toISOString();
  return Array.from(state.entries.values(), getListedPost)
    .filter(post => post !== null)
    .filter(post => isTrustState(post.state) && post.ends_at > nowTimestamp);
}

/** Returns `state` with its entries in descending order of `reportedAtMs`. */
export function sortLatestFirst(state: PostStoreState): PostStoreState {
  const entries = [...state.entries].sort(
    ([, first], [, second]) => second.reportedAtMs - first.reportedAtMs
  );
  return { ...state, entries: new Map(entries) };
}

/**
 * Returns true if neither the response nor a later event has reported the post, which
 * may have been removed while events were missed. Offline, no post:started can arrive.
 */
function isAwaitingStartEvent(
  { staleBeforeMs }: PostStoreState,
  post: { reportedAtMs: number; startTimeMs: number },
  coverage: ListCoverage
): boolean {
  return (
    post.startTimeMs >= coverage.startsBeforeMs &&
    post.reportedAtMs < coverage.reportedAtMs &&
    coverage.reportedAtMs >= staleBeforeMs
  );
}

/**
 * Creates a selector that converts each match of `search` with `toItem`, and omits
 * nulls. It evaluates all but the tab's time window once per entry.
 */
function createListSelector<Item>(
  search: PostSearch,
  follows: Follow[],
  toItem: (post: MapPin, feedSearch: FeedSearch) => Item | null
) {
  const allTimeSearch = resolveSearch({ ...search, tab: 'all' }, new Date(0));
  const isMatch = (post: MapPin) =>
    search.center
      ? matchesSearch(post, allTimeSearch, follows)
      : !search.followed && matchesWorldwide(post, allTimeSearch);
  const findMatch = memoizeByReference((entry: PostEntry) => {
    const post = getListedPost(entry);
    if (!post || !isMatch(post)) return null;
    const item = toItem(post, allTimeSearch);
    if (!item) return null;
    return {
      item,
      reportedAtMs: entry.reportedAtMs,
      startTimeMs: Date.parse(post.starts_at),
      endTimeMs: Date.parse(post.ends_at),
    };
  });

  return (
    state: PostStoreState,
    now: Date,
    coverage?: ListCoverage
  ): Item[] => {
    const isInWindow = createTabWindowFilter(getTabWindow(search.tab, now));
    const items = [];
    for (const entry of state.entries.values()) {
      const match = findMatch(entry);
      if (
        match &&
        isInWindow(match.startTimeMs, match.endTimeMs) &&
        !(coverage && isAwaitingStartEvent(state, match, coverage)) &&
        (search.center || state.savedAreaPostIds.has(entry.fields.id))
      )
        items.push(match.item);
    }
    return items;
  };
}

/** `maxDistanceM` is the distance at which a truncated response ends. */
export function createPinSelector(
  search: PostSearch,
  follows: Follow[],
  maxDistanceM: number | null
) {
  return createListSelector(search, follows, (pin, center) =>
    maxDistanceM === null || calculatePostDistanceM(center, pin) <= maxDistanceM
      ? pin
      : null
  );
}

/** The selector returns the matching cards in feed order. */
export function createCardSelector(
  search: PostSearch,
  follows: Follow[],
  userId: string | null
) {
  const selectCards = createListSelector(search, follows, (post, order) =>
    isWholePost(post)
      ? { ...getFeedSortKey(post, order), isOwnPost: post.author.id === userId }
      : null
  );
  return (
    state: PostStoreState,
    now: Date,
    coverage?: ListCoverage
  ): FeedCard[] => selectCards(state, now, coverage).sort(compareFeedSortKeys);
}

/** Returns the ids of the stored posts for the "Nearest to you" section below `cards`. */
function selectNearestPostIds(
  state: PostStoreState,
  search: PostSearch,
  cards: FeedCard[],
  now: Date
): string[] {
  const feedSearch = resolveSearch(search, now);
  if (!search.center || !mayHaveNearestPosts(cards, feedSearch)) return [];

  const posts = selectLivePosts(state, now).filter(isWholePost);
  return selectNearestPosts(posts, cards, feedSearch).map(post => post.id);
}

export function createFeedSelector(
  search: PostSearch,
  follows: Follow[],
  userId: string | null,
  hasNearestPosts: boolean
) {
  const selectCards = createCardSelector(search, follows, userId);
  return (state: PostStoreState, now: Date, coverage?: ListCoverage) => {
    const cards = selectCards(state, now, coverage);
    const nearestPostIds = hasNearestPosts
      ? selectNearestPostIds(state, search, cards, now)
      : [];
    return { cards, nearestPostIds };
  };
}

/** Returns the minimum `reportedAtMs` of `postIds` if it is below `staleBeforeMs`, or null. */
export function selectSavedAtMs(
  state: PostStoreState,
  postIds: string[],
  staleBeforeMs: number
): number | null {
  const oldestTimeMs = Math.min(
    ...postIds.map(id => state.entries.get(id)?.reportedAtMs ?? Infinity)
  );
  return oldestTimeMs < staleBeforeMs ? oldestTimeMs : null;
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

// The filters and sort order of a search. The server's SQL applies the same
// rules; feedRules.test.ts compares the two on generated posts.

import { SENSITIVE_AREA_RADIUS_M } from '../limits';
import type { MapPin, MapQuery } from '../schemas/feed';
import type { FollowTarget } from '../schemas/follows';
import type { Position } from '../schemas/position';
import type { Post } from '../schemas/posts';
import { calculateDistanceM, getDisplayPosition } from './distance';
import { isInTabWindow, type TabWindow } from './tabWindow';
import { matchesText } from './textSearch';
import { isTrustState, TRUST_STATES } from './trust';

export const NEAREST_POST_COUNT = 20;
// An area is sparse with fewer than SPARSE_AREA_POST_COUNT matches within
// SPARSE_AREA_RADIUS_M.
const SPARSE_AREA_POST_COUNT = 5;
const SPARSE_AREA_RADIUS_M = 10_000;

/** A query of the feed or the map, with its `tab` resolved to `window`. */
export interface FeedSearch extends Omit<MapQuery, 'tab' | 'time_zone'> {
  window: TabWindow;
}

type PostOrPin = Post | MapPin;

export function calculatePostDistanceM(
  origin: Position,
  post: PostOrPin
): number {
  return calculateDistanceM(origin, getDisplayPosition(post));
}

function getAuthorId(post: PostOrPin): string {
  return 'author' in post ? post.author.id : post.author_id;
}

/** A sensitive post matches a place that its shaded circle overlaps. */
function matchesFollow(post: PostOrPin, follow: FollowTarget): boolean {
  switch (follow.target_type) {
    case 'topic':
      return follow.topic === post.category;
    case 'person':
      return follow.person_id === getAuthorId(post);
    case 'place': {
      const center = { lat: follow.place_lat, lng: follow.place_lng };
      const postRadiusM = post.is_sensitive ? SENSITIVE_AREA_RADIUS_M : 0;
      return (
        calculatePostDistanceM(center, post) <=
        follow.place_radius_m + postRadiusM
      );
    }
  }
}

/** Applies every filter except the area and `followed`. */
export function matchesWorldwide(post: PostOrPin, search: FeedSearch): boolean {
  return (
    isTrustState(post.state) &&
    (!search.category || post.category === search.category) &&
    isInTabWindow(post, search.window) &&
    (!search.q || ('title' in post && matchesText(post, search.q)))
  );
}

function isInSearchArea(post: PostOrPin, search: FeedSearch): boolean {
  return search.h3_cell
    ? post.h3_cell === search.h3_cell
    : calculatePostDistanceM(search, post) <= search.radius_km * 1_000;
}

/**
 * `follows` are the viewer's, and apply only with `search.followed`. A pin has no
 * text, so it never matches `search.q`.
 */
export function matchesSearch(
  post: PostOrPin,
  search: FeedSearch,
  follows: FollowTarget[]
): boolean {
  return (
    matchesWorldwide(post, search) &&
    isInSearchArea(post, search) &&
    (!search.followed || follows.some(follow => matchesFollow(post, follow)))
  );
}

export interface FeedSortKey {
  trustRank: number;
  distanceM: number;
  startTimeMs: number;
  id: string;
}

type FeedOrder = Pick<FeedSearch, 'lat' | 'lng' | 'followed'>;

function getDistanceSortKey(post: PostOrPin, origin: Position): FeedSortKey {
  return {
    trustRank: 0,
    distanceM: calculatePostDistanceM(origin, post),
    startTimeMs: Date.parse(post.starts_at),
    id: post.id,
  };
}

/** `followed` drops the trust state from the order. */
export function getFeedSortKey(post: PostOrPin, order: FeedOrder): FeedSortKey {
  const key = getDistanceSortKey(post, order);
  if (order.followed) return key;
  return {
    ...key,
    trustRank: TRUST_STATES.findIndex(state => state === post.state),
  };
}

export function compareFeedSortKeys(
  first: FeedSortKey,
  second: FeedSortKey
): number {
  return (
    first.trustRank - second.trustRank ||
    first.distanceM - second.distanceM ||
    first.startTimeMs - second.startTimeMs ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}

function sortByKey<Item>(
  items: Item[],
  getKey: (item: Item) => FeedSortKey
): Item[] {
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((first, second) => compareFeedSortKeys(first.key, second.key))
    .map(({ item }) => item);
}

export function sortInFeedOrder<Item extends PostOrPin>(
  posts: Item[],
  order: FeedOrder
): Item[] {
  return sortByKey(posts, post => getFeedSortKey(post, order));
}

/** Returns false if "Nearest to you" is empty regardless of the unlisted posts. */
export function mayHaveNearestPosts(
  listedPosts: Pick<Post, 'id'>[],
  search: FeedSearch
): boolean {
  return (
    !search.followed &&
    !search.h3_cell &&
    !search.q &&
    listedPosts.length < SPARSE_AREA_POST_COUNT
  );
}

/**
 * "Nearest to you": in a sparse area, those of the NEAREST_POST_COUNT nearest
 * matches in `allPosts` that are not in `listedPosts`, nearest first.
 */
export function selectNearestPosts(
  allPosts: Post[],
  listedPosts: Pick<Post, 'id'>[],
  search: FeedSearch
): Post[] {
  if (!mayHaveNearestPosts(listedPosts, search)) return [];

  const nearestPosts = sortByKey(
    allPosts.filter(post => matchesWorldwide(post, search)),
    post => getDistanceSortKey(post, search)
  ).slice(0, NEAREST_POST_COUNT);
  const nearbyPosts = nearestPosts.filter(
    post => calculatePostDistanceM(search, post) <= SPARSE_AREA_RADIUS_M
  );
  if (nearbyPosts.length >= SPARSE_AREA_POST_COUNT) return [];

  return nearestPosts.filter(
    post => !listedPosts.some(({ id }) => id === post.id)
  );
}

// Persists the post store's nearest posts and latest pins, and restores them at app start.

import {
  calculatePostDistanceM,
  FEED_TABS,
  type MapPin,
  type Position,
  type Post,
} from '@hereabouts/shared';
import { getNow } from '../stores/clock';
import {
  selectLivePosts,
  sortByDistance,
  sortLatestFirst,
} from '../stores/postLists';
import {
  isWholePost,
  mergePosts,
  postStore,
  resetPostStore,
} from '../stores/postStore';
import { createAccountValue } from './storedValue';

interface SavedPost {
  post: Post | MapPin;
  reportedAtMs: number;
  /** True inside the search radius. A start without a position lists only these. */
  isInArea: boolean;
}

const MAX_SAVED_POST_COUNT = 200;
const MAX_SAVED_PIN_COUNT = 300;

/** The fields that posts saved by version 1.0 lack. */
const ADDED_POST_FIELDS = {
  h3_cell: '',
  last_disputed_at: null,
  recent_dispute_count: 0,
  update_count: 0,
  last_update_at: null,
} satisfies Partial<Post>;

function getSavedPosts(userId: string | null) {
  return createAccountValue<SavedPost[]>(userId, 'posts');
}

/**
 * Version 1.0 saved one list per tab, without `reportedAtMs`. The list's newest
 * timestamp is a lower bound for it.
 */
async function migrateTabLists(userId: string | null): Promise<SavedPost[]> {
  const tabValues = FEED_TABS.map(tab =>
    createAccountValue<Post[]>(userId, `feed/${tab}`)
  );
  const tabLists = await Promise.all(tabValues.map(value => value.load()));
  const savedPosts = tabLists
    .filter(posts => posts !== null)
    .flatMap(posts => {
      const reportedAtMs = Math.max(
        ...posts.map(post =>
          Date.parse(post.last_confirmed_at ?? post.created_at)
        )
      );
      return posts.map(post => ({
        post: { ...ADDED_POST_FIELDS, ...post },
        reportedAtMs,
        isInArea: true,
      }));
    });

  await getSavedPosts(userId).save(savedPosts);
  await Promise.all(tabValues.map(value => value.save(null)));
  return savedPosts;
}

/** Resets the store to the saved posts of `userId`. */
export async function restorePosts(userId: string | null): Promise<void> {
  const savedPosts =
    (await getSavedPosts(userId).load()) ?? (await migrateTabLists(userId));

  resetPostStore(
    userId,
    savedPosts.filter(({ isInArea }) => isInArea).map(({ post }) => post.id)
  );
  const { staleBeforeMs } = postStore.getState();
  for (const { post, reportedAtMs } of savedPosts)
    mergePosts([post], {
      userId,
      status: 'listed',
      // Must precede every response, even if the device clock was set back.
      reportedAtMs: Math.min(reportedAtMs, staleBeforeMs - 1),
    });
}

/** Omits exact positions and the order by distance, which would locate the viewer. */
export function savePosts(
  center: Position | null,
  radiusKm: number
): Promise<void> {
  const state = sortLatestFirst(postStore.getState());
  const livePins = selectLivePosts(state, getNow());
  const posts = sortByDistance(livePins.filter(isWholePost), center);
  const otherPins = livePins.filter(pin => !isWholePost(pin));
  return getSavedPosts(state.userId).save(
    [
      ...posts.slice(0, MAX_SAVED_POST_COUNT),
      ...otherPins.slice(0, MAX_SAVED_PIN_COUNT),
    ]
      .sort((first, second) => (first.id < second.id ? -1 : 1))
      .map(post => ({
        post: { ...post, lat: undefined, lng: undefined },
        reportedAtMs: state.entries.get(post.id)?.reportedAtMs ?? 0,
        isInArea: center
          ? calculatePostDistanceM(center, post) <= radiusKm * 1_000
          : state.savedAreaPostIds.has(post.id),
      }))
  );
}

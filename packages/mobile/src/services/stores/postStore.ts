// The normalized store of posts and pins, keyed by id. mergePosts applies
// responses, events and saved posts; each field keeps the value of the highest
// revision.

import type { MapPin, Post } from '@hereabouts/shared';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { recordServerTime, resetClock, takeTimestampMs } from './clock';

/** A whole post, a pin, or the fields that an event changes. */
export type PostFields = Pick<Post, 'id' | 'revision'> & Partial<Post | MapPin>;

/**
 * - `listed`: in a response, an event or the saved posts.
 * - `unlisted`: missing from a list response that would have held it.
 * - `not_found`: the viewer may not read it.
 */
export type PostStatus = 'listed' | 'unlisted' | 'not_found';

export interface PostEntry {
  fields: PostFields;
  /** The revision that last set each field. */
  fieldRevisions: Partial<Record<string, number>>;
  status: PostStatus;
  /** The time of the last whole post or pin. An older source cannot set `status`. */
  reportedAtMs: number;
}

export interface PostStoreState {
  userId: string | null;
  entries: ReadonlyMap<string, PostEntry>;
  /** An entry with an earlier `reportedAtMs` may have missed events. */
  staleBeforeMs: number;
  /** The restored posts that were inside the radius when they were saved. */
  savedAreaPostIds: ReadonlySet<string>;
}

export interface PostSource extends Pick<PostEntry, 'status' | 'reportedAtMs'> {
  /** The account whose VIEWER_FIELDS the source contains. Null if it has none. */
  userId: string | null;
}

/** The fields that differ by account, with their signed-out values. */
const VIEWER_FIELDS = {
  viewer_vote: null,
  viewer_voted_at: null,
  lat: undefined,
  lng: undefined,
} satisfies Partial<Post>;

export const postStore = createStore<PostStoreState>(() => ({
  userId: null,
  entries: new Map(),
  staleBeforeMs: 0,
  savedAreaPostIds: new Set(),
}));

export function markPostsStale(): void {
  postStore.setState({ staleBeforeMs: takeTimestampMs() });
}

export function resetPostStore(
  userId: string | null,
  savedAreaPostIds: string[] = []
): void {
  resetClock();
  postStore.setState({
    userId,
    entries: new Map(),
    staleBeforeMs: takeTimestampMs(),
    savedAreaPostIds: new Set(savedAreaPostIds),
  });
}

/** Call it before sending the request, because the response can be that old. */
export function createResponseSource(): PostSource {
  const { userId } = postStore.getState();
  return { userId, status: 'listed', reportedAtMs: takeTimestampMs() };
}

/** The source of some of a post's fields. It changes neither `status` nor `reportedAtMs`. */
export function createPartialSource(userId: string | null): PostSource {
  return { userId, status: 'listed', reportedAtMs: 0 };
}

function mergeEntry(
  entry: PostEntry | undefined,
  update: PostFields,
  { userId, status, reportedAtMs }: PostSource
): PostEntry {
  const hasViewerFields =
    userId !== null && userId === postStore.getState().userId;
  // Only the author's response has `hidden_status`, so any later revision clears it.
  const fields = { ...VIEWER_FIELDS, hidden_status: undefined, ...update };
  const newFields = Object.entries(fields).filter(
    ([name]) =>
      (hasViewerFields || !(name in VIEWER_FIELDS)) &&
      update.revision >= (entry?.fieldRevisions[name] ?? 0)
  );

  return {
    ...(entry && entry.reportedAtMs > reportedAtMs
      ? entry
      : { status, reportedAtMs }),
    // An unchanged post keeps its reference, so its card does not re-render.
    fields: replaceEqualDeep(entry?.fields, {
      ...(entry?.fields ?? { ...update, ...VIEWER_FIELDS }),
      ...Object.fromEntries(newFields),
      // Cards derive the distance from the search center.
      distance_m: null,
      // Adds the MapPin field that a Post lacks.
      ...(isWholePost(update) && { author_id: update.author.id }),
    }),
    fieldRevisions: {
      ...entry?.fieldRevisions,
      ...Object.fromEntries(newFields.map(([name]) => [name, update.revision])),
    },
  };
}

export function mergePosts(updates: PostFields[], source: PostSource): void {
  const entries = new Map(postStore.getState().entries);
  for (const update of updates) {
    if (isWholePost(update)) recordServerTime(update.created_at);
    entries.set(update.id, mergeEntry(entries.get(update.id), update, source));
  }
  postStore.setState({ entries });
}

/** Stores the response to one of the viewer's own writes. */
export function storePost(post: Post): void {
  mergePosts([post], createResponseSource());
}

/** Sets `status` on the `posts` that have no report later than `reportedAtMs`. */
export function markPostsMissing(
  posts: Pick<Post, 'id'>[],
  status: 'unlisted' | 'not_found',
  { reportedAtMs } = createResponseSource()
): void {
  const entries = new Map(postStore.getState().entries);
  for (const { id } of posts) {
    const entry = entries.get(id);
    if (entry && entry.reportedAtMs < reportedAtMs)
      entries.set(id, { ...entry, status, reportedAtMs });
  }
  postStore.setState({ entries });
}

export function isWholePost<Fields extends PostFields>(
  fields: Fields
): fields is Fields & Post {
  return 'author' in fields;
}

/** Returns true if the post was deleted, or is hidden from the viewer. */
export function isPostRemoved(state: PostStoreState, postId: string): boolean {
  const entry = state.entries.get(postId);
  if (!entry) return false;

  const { fields, fieldRevisions, status } = entry;
  const isOwnPost = isWholePost(fields) && fields.author.id === state.userId;
  // The server returns a hidden post whole to a moderator.
  const isReadable = isOwnPost || fieldRevisions.author === fields.revision;
  return status === 'not_found' || (fields.state === 'hidden' && !isReadable);
}

/** Returns undefined if the post is removed, or only its pin has loaded. */
export function selectPost(
  state: PostStoreState,
  postId: string
): Post | undefined {
  const fields = state.entries.get(postId)?.fields;
  return fields && isWholePost(fields) && !isPostRemoved(state, postId)
    ? fields
    : undefined;
}

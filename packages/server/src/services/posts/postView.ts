// Converts a row of `posts` to one viewer's Post, from an allowlist of fields.

import {
  calculateDisplayDistanceM,
  getDisplayPosition,
  resolvePostState,
  type HiddenStatus,
  type Position,
  type Post,
  type PostKind,
  type VoteKind,
} from '@hereabouts/shared';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../db/database';
import { formatTimestamp } from '../../db/formatTimestamp';
import type { Dependencies } from '../dependencies';
import { toPublicPhoto, toSignedPhoto } from '../photos/photoView';
import { getAreaRoomId } from '../events/rooms';
import { hasPostEnded, type PostRow } from './postChanges';

export interface Viewer {
  /** Null when signed out. */
  id: string | null;
  position: Position | null;
}

export const SIGNED_OUT_VIEWER: Viewer = { id: null, position: null };

export function selectViewerVote(viewerId: string | null) {
  const vote =
    viewerId === null
      ? sql`null`
      : sql`(
          select json_build_object('kind', kind, 'time', ${formatTimestamp('votes.created_at')})
          from votes where post_id = posts.id and user_id = ${viewerId}
        )`;
  return vote
    .$castTo<{ kind: VoteKind; time: string } | null>()
    .as('viewer_vote');
}

/** The columns that are the same for every viewer. */
export const POST_COLUMNS = [
  'posts.id',
  'posts.category',
  'posts.title',
  'posts.body',
  'posts.details',
  'posts.photos',
  'posts.lat',
  'posts.lng',
  'posts.display_lat',
  'posts.display_lng',
  'posts.is_sensitive',
  'posts.h3_cell',
  formatTimestamp('posts.starts_at').as('starts_at'),
  formatTimestamp('posts.ends_at').as('ends_at'),
  'posts.state',
  'posts.close_reason',
  'posts.confirm_count',
  'posts.dispute_count',
  'posts.trust_score',
  formatTimestamp<string | null>('posts.last_confirmed_at').as(
    'last_confirmed_at'
  ),
  formatTimestamp<string | null>('posts.last_disputed_at').as(
    'last_disputed_at'
  ),
  'posts.recent_dispute_count',
  'posts.update_count',
  formatTimestamp<string | null>('posts.last_update_at').as('last_update_at'),
  'posts.revision',
  formatTimestamp('posts.created_at').as('created_at'),
  // Not selectAuthor, whose JSON would be built and parsed for every card.
  'posts.author_id',
  sql<string>`(select handle from users where users.id = posts.author_id)`.as(
    'author_handle'
  ),
] as const;

/** Applies no visibility rule. */
export function selectPosts(database: Database, viewerId: string | null) {
  return database
    .selectFrom('posts')
    .select([...POST_COLUMNS, selectViewerVote(viewerId)]);
}

/** A search omits the optional columns, because all of its posts are public. */
export type PostViewRow = InferResult<
  ReturnType<typeof selectPosts>
>[number] & {
  /** True if a signed-out viewer can read the post. */
  is_public?: boolean;
  hidden_status?: HiddenStatus | null;
};

function getAuthorOnlyFields(
  row: PostViewRow
): Pick<Post, 'lat' | 'lng' | 'hidden_status'> {
  return {
    lat: row.lat,
    lng: row.lng,
    hidden_status: row.hidden_status ?? undefined,
  };
}

/** The `kind` of `post` for everyone but its author. */
export function omitContactIfEnded(
  kind: PostKind,
  post: Pick<PostRow, 'close_reason' | 'ends_at'>,
  now: Date
): PostKind {
  return kind.category === 'lost_pet' && hasPostEnded(post, now)
    ? { ...kind, details: { ...kind.details, contact_text: undefined } }
    : kind;
}

export function toPost(
  dependencies: Dependencies,
  row: PostViewRow,
  viewer: Viewer
): Post {
  // postKindSchema validated `category` and `details` before they were stored.
  const kind = { category: row.category, details: row.details } as PostKind;
  const arePhotosPublic = row.is_public ?? true;
  const ending = {
    close_reason: row.close_reason,
    ends_at: new Date(row.ends_at),
  };
  const now = dependencies.clock.getNow();

  return {
    id: row.id,
    author: { id: row.author_id, handle: row.author_handle },
    title: row.title,
    body: row.body,
    display_lat: row.display_lat,
    display_lng: row.display_lng,
    is_sensitive: row.is_sensitive,
    h3_cell: row.h3_cell,
    distance_m:
      viewer.position && calculateDisplayDistanceM(viewer.position, row),
    starts_at: row.starts_at,
    ends_at: row.ends_at,
    state: resolvePostState(row.state, ending.ends_at, now),
    close_reason: row.close_reason,
    confirm_count: row.confirm_count,
    dispute_count: row.dispute_count,
    trust_score: row.trust_score,
    last_confirmed_at: row.last_confirmed_at,
    last_disputed_at: row.last_disputed_at,
    recent_dispute_count: row.recent_dispute_count,
    update_count: row.update_count,
    last_update_at: row.last_update_at,
    revision: row.revision,
    viewer_vote: row.viewer_vote?.kind ?? null,
    viewer_voted_at: row.viewer_vote?.time ?? null,
    photos: row.photos.map(photo =>
      arePhotosPublic
        ? toPublicPhoto(photo)
        : toSignedPhoto(dependencies, photo)
    ),
    room_id: getAreaRoomId(getDisplayPosition(row)),
    created_at: row.created_at,
    ...(row.author_id === viewer.id
      ? { ...kind, ...getAuthorOnlyFields(row) }
      : omitContactIfEnded(kind, ending, now)),
  };
}

// A post as one viewer sees it, built from a list of allowed fields.

import {
  calculateDisplayDistanceM,
  getDisplayPosition,
  resolvePostState,
  type FlagReason,
  type Position,
  type Post,
  type PostKind,
  type VoteKind,
} from '@hereabouts/shared';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../db/database';
import type { Dependencies } from '../dependencies';
import {
  selectPhotos,
  toPublicPhoto,
  toSignedPhoto,
} from '../photos/photoView';
import { getCellRoomId } from '../events/rooms';

export interface Viewer {
  /** Null when signed out. */
  id: string | null;
  position: Position | null;
}

export const SIGNED_OUT_VIEWER: Viewer = { id: null, position: null };

/** As toISOString does, without parsing and printing a Date for each value. */
function formatTimestamp(column: string) {
  return sql<string>`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function selectViewerVote(viewerId: string | null) {
  const vote =
    viewerId === null
      ? sql`null`
      : sql`(select kind from votes where post_id = posts.id and user_id = ${viewerId})`;
  return vote.$castTo<VoteKind | null>().as('viewer_vote');
}

export function listPostColumns(viewerId: string | null) {
  return [
    'posts.id',
    'posts.category',
    'posts.title',
    'posts.body',
    'posts.details',
    'posts.lat',
    'posts.lng',
    'posts.display_lat',
    'posts.display_lng',
    'posts.is_sensitive',
    formatTimestamp('posts.starts_at').as('starts_at'),
    formatTimestamp('posts.ends_at').as('ends_at'),
    'posts.state',
    'posts.hidden_by',
    'posts.close_reason',
    'posts.confirm_count',
    'posts.dispute_count',
    'posts.trust_score',
    formatTimestamp('posts.last_confirmed_at')
      .$castTo<string | null>()
      .as('last_confirmed_at'),
    'posts.revision',
    formatTimestamp('posts.created_at').as('created_at'),
    // Not selectAuthor, whose JSON would be built and parsed for every card.
    'posts.author_id',
    sql<string>`(select handle from users where users.id = posts.author_id)`.as(
      'author_handle'
    ),
    selectPhotos('posts.id'),
    selectViewerVote(viewerId),
    sql<FlagReason[] | null>`case when posts.hidden_by is not null then (
      select json_agg(distinct reason) from reports
      where post_id = posts.id and status <> 'dismissed'
    ) end`.as('hidden_reasons'),
  ] as const;
}

/** Applies no visibility rule: each caller adds isVisibleTo. */
export function selectPosts(database: Database, viewerId: string | null) {
  return database.selectFrom('posts').select(listPostColumns(viewerId));
}

type PostViewRow = InferResult<ReturnType<typeof selectPosts>>[number];

function getAuthorOnlyFields(
  row: PostViewRow
): Pick<Post, 'lat' | 'lng' | 'hidden_status'> {
  return {
    lat: row.lat,
    lng: row.lng,
    hidden_status: row.hidden_by
      ? { hidden_by: row.hidden_by, reasons: row.hidden_reasons ?? [] }
      : undefined,
  };
}

export function toPost(
  dependencies: Dependencies,
  row: PostViewRow,
  viewer: Viewer
): Post {
  // postKindSchema checked the pair before it was stored.
  const kind = { category: row.category, details: row.details } as PostKind;

  const post: Post = {
    id: row.id,
    author: { id: row.author_id, handle: row.author_handle },
    title: row.title,
    body: row.body,
    display_lat: row.display_lat,
    display_lng: row.display_lng,
    is_sensitive: row.is_sensitive,
    distance_m:
      viewer.position && calculateDisplayDistanceM(viewer.position, row),
    starts_at: row.starts_at,
    ends_at: row.ends_at,
    state: resolvePostState(
      row.state,
      new Date(row.ends_at),
      dependencies.clock.getNow()
    ),
    close_reason: row.close_reason,
    confirm_count: row.confirm_count,
    dispute_count: row.dispute_count,
    trust_score: row.trust_score,
    last_confirmed_at: row.last_confirmed_at,
    revision: row.revision,
    viewer_vote: row.viewer_vote,
    photos: row.photos.map(photo =>
      row.hidden_by ? toSignedPhoto(dependencies, photo) : toPublicPhoto(photo)
    ),
    room_id: getCellRoomId('area', getDisplayPosition(row)),
    created_at: row.created_at,
    ...kind,
  };
  return row.author_id === viewer.id
    ? { ...post, ...getAuthorOnlyFields(row) }
    : post;
}

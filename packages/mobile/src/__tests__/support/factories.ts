// API resources for tests.

import { offsetPosition } from '@hereabouts/shared';
import { v4 as createUuid } from 'uuid';

/** Noon in Chicago, on a Monday. */
export const NOW = new Date('2026-06-15T17:00:00.000Z');
export const CITY_CENTER = { lat: 41.908, lng: -87.677 };
export const AREA_ROOM_ID = 'area:852664cbfffffff';
export const CHICAGO = {
  name: 'Chicago',
  region: 'Illinois',
  country_code: 'US',
  lat: 41.85,
  lng: -87.65,
};

export function getTimestamp(offsetMs = 0) {
  return new Date(NOW.getTime() + offsetMs).toISOString();
}

export function offsetNorth(position, distanceM) {
  return offsetPosition(position, distanceM, 0);
}

export function createFix(position = CITY_CENTER, accuracyM = 10) {
  return { position, accuracyM, timestampMs: Date.now(), isMocked: false };
}

export function createUser(fields = {}) {
  return {
    id: createUuid(),
    handle: 'maple_walks',
    role: 'member',
    notify_follows: true,
    notify_pulse: true,
    notify_safety: true,
    notify_updates: true,
    suspended_until: null,
    created_at: getTimestamp(),
    ...fields,
  };
}

export function createAuthor() {
  return { id: createUuid(), handle: 'north_ave' };
}

export function createPhoto() {
  const id = createUuid();
  return {
    id,
    url: `/photos/${id}/image`,
    thumbnail_url: `/photos/${id}/thumbnail`,
    width: 1600,
    height: 1200,
  };
}

export function createPost({ position = CITY_CENTER, ...fields } = {}) {
  return {
    id: createUuid(),
    author: createAuthor(),
    category: 'food_truck',
    title: 'Tacos on Damen',
    body: '',
    details: {},
    display_lat: position.lat,
    display_lng: position.lng,
    is_sensitive: false,
    distance_m: 0,
    starts_at: getTimestamp(),
    ends_at: getTimestamp(2 * 3_600_000),
    state: 'unverified',
    close_reason: null,
    confirm_count: 0,
    dispute_count: 0,
    trust_score: 0,
    last_confirmed_at: null,
    last_disputed_at: null,
    recent_dispute_count: 0,
    update_count: 0,
    last_update_at: null,
    revision: 0,
    viewer_vote: null,
    viewer_voted_at: null,
    photos: [],
    room_id: AREA_ROOM_ID,
    created_at: getTimestamp(),
    ...fields,
  };
}

export function createFeed(fields = {}) {
  return {
    posts: [],
    nearest_posts: [],
    next_cursor: null,
    room_ids: [AREA_ROOM_ID],
    ...fields,
  };
}

/** The payload of the post:state event that applies `changes` to `post`. */
export function createStateEvent(post, changes) {
  const {
    state,
    confirm_count,
    dispute_count,
    trust_score,
    last_confirmed_at,
  } = post;
  return {
    post_id: post.id,
    state,
    confirm_count,
    dispute_count,
    trust_score,
    last_confirmed_at,
    revision: post.revision + 1,
    ...changes,
  };
}

export function createErrorBody(code, fields) {
  return { error: { code, message: `Refused with ${code}`, fields } };
}

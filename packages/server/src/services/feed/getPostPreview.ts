// GET /post-preview: a draft's display position, and the live posts that it may
// duplicate.

import {
  CATEGORY_RULES,
  getDisplayPosition,
  getTabWindow,
  type PostPreviewQuery,
  type PostPreviewResponse,
  type TabWindow,
} from '@hereabouts/shared';
import type { Dependencies } from '../dependencies';
import { toSearchText } from '../places/toSearchText';
import { derivePostLocation } from '../posts/postLocation';
import { toPost } from '../posts/postView';
import { getCellArea } from './postSearch';
import { searchPosts } from './searchPosts';

const DUPLICATE_RADIUS_M = 300;
const MAX_SIMILAR_POST_COUNT = 3;
const SEARCH_OPTIONS = { order: 'distance', limit: 20 } as const;

/** Matches the posts that overlap the draft, or without `ends_at` run at its start. */
function getDraftWindow(query: PostPreviewQuery, now: Date): TabWindow {
  const startsAt = new Date(query.starts_at ?? now);
  const window = getTabWindow('now', startsAt > now ? startsAt : now);
  const endsAt = new Date(query.ends_at ?? now);
  return endsAt > window.startsBefore
    ? { ...window, startsBefore: endsAt }
    : window;
}

/** True if either subject contains the other, so also if one is missing. */
function hasSimilarSubject(
  details: Partial<Record<string, unknown>>,
  { category, subject = '' }: PostPreviewQuery
): boolean {
  const postSubject = details[CATEGORY_RULES[category].subjectKey ?? ''];
  if (typeof postSubject !== 'string') return true;
  const postText = toSearchText(postSubject);
  const draftText = toSearchText(subject);
  return postText.includes(draftText) || draftText.includes(postText);
}

export async function getPostPreview(
  dependencies: Dependencies,
  viewerId: string | null,
  query: PostPreviewQuery
): Promise<PostPreviewResponse> {
  const location = derivePostLocation(query);
  const displayPosition = getDisplayPosition(location);
  if (!CATEGORY_RULES[query.category].hasDuplicateSuggestions) {
    return { display_position: displayPosition, similar_posts: [] };
  }

  const center = { lat: query.lat, lng: query.lng };
  const search = {
    viewerId,
    origin: center,
    category: query.category,
    window: getDraftWindow(query, dependencies.clock.getNow()),
  };
  const [rowsInRadius, rowsInCell] = await Promise.all([
    searchPosts(
      dependencies,
      { ...search, area: { center, radiusM: DUPLICATE_RADIUS_M } },
      SEARCH_OPTIONS
    ),
    searchPosts(
      dependencies,
      { ...search, area: getCellArea(location.h3_cell) },
      SEARCH_OPTIONS
    ),
  ]);
  const similarPosts = [
    ...rowsInRadius.filter(row => !row.is_sensitive),
    ...rowsInCell.filter(row => row.is_sensitive),
  ]
    .filter(row => hasSimilarSubject(row.details, query))
    .slice(0, MAX_SIMILAR_POST_COUNT)
    .map(row => toPost(dependencies, row, { id: viewerId, position: center }));

  return { display_position: displayPosition, similar_posts: similarPosts };
}

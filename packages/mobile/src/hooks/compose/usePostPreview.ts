// Queries GET /post-preview for the draft's display position and similar posts.

import {
  CATEGORY_RULES,
  type Position,
  type PostPreviewQuery,
} from '@hereabouts/shared';
import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useQuery,
} from '@tanstack/react-query';
import {
  isSensitiveDraft,
  type PostDraft,
} from '../../helpers/compose/postDraft';
import { getDetails } from '../../helpers/compose/postForm';
import { resolvePostTimes } from '../../helpers/compose/postTimes';
import { fetchPostPreview } from '../../services/api/posts';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { useDebouncedValue } from '../useDebouncedValue';

const SUBJECT_DEBOUNCE_MS = 400;

function createPreviewOptions(query: PostPreviewQuery | null) {
  return queryOptions({
    queryKey: [QUERY_KEYS.postPreview, query],
    queryFn: query ? () => fetchPostPreview(query) : skipToken,
    // Keeps `similar_posts` while the pin moves, to avoid a layout shift.
    placeholderData: keepPreviousData,
  });
}

function getSubject({ values }: PostDraft): string {
  const key = values.category && CATEGORY_RULES[values.category].subjectKey;
  return key ? String(getDetails(values)[key] ?? '') : '';
}

/** Without `starts_at`, the server compares with the posts that are live now. */
function getPickedWindow({ values: { times } }: PostDraft) {
  if (!times.startsAt) return {};
  const { endsAt } = resolvePostTimes(times, new Date(times.startsAt));
  return { starts_at: times.startsAt, ends_at: endsAt.toISOString() };
}

export function usePostPreview(draft: PostDraft, position: Position | null) {
  const { category } = draft.values;
  const subject = useDebouncedValue(getSubject(draft), SUBJECT_DEBOUNCE_MS);
  const { data, isPlaceholderData } = useQuery(
    createPreviewOptions(
      category &&
        position && {
          ...position,
          ...getPickedWindow(draft),
          category,
          subject,
          is_sensitive: isSensitiveDraft(draft),
        }
    )
  );

  return {
    displayPosition: isPlaceholderData ? undefined : data?.display_position,
    similarPosts: (data?.similar_posts ?? []).filter(
      post => post.category === category && post.id !== draft.postId
    ),
  };
}

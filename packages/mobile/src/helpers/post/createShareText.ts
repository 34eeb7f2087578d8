// Formats a post as share text that ends with the URL of its web page.

import {
  describePostKind,
  describePostState,
  getPostPath,
  listDetailFields,
  listPostFacts,
  type Post,
} from '@hereabouts/shared';
import {
  formatDatedTime,
  formatDatedTimeRange,
  type Clock,
} from '../format/formatTime';
import { summarizePost } from './describePost';

/** The facts that `summarizePost` omits: times, and values to copy verbatim. */
function listRemainingFacts(post: Post, clock: Clock): string[] {
  const labels = listDetailFields(post.category)
    .filter(([, field]) => field.control === 'time' || 'isVerbatim' in field)
    .map(([, field]) => field.label);

  return listPostFacts(post, date => formatDatedTime(date, clock))
    .filter(({ label }) => labels.includes(label))
    .map(({ label, value }) => `${label}: ${value}`);
}

export function createShareText(
  post: Post,
  clock: Clock,
  baseUrl: string
): string {
  const paragraphs = [
    [`${describePostKind(post)}: ${post.title}`, post.body],
    [
      summarizePost(post),
      ...listRemainingFacts(post, clock),
      formatDatedTimeRange(
        new Date(post.starts_at),
        new Date(post.ends_at),
        clock
      ),
    ],
    [
      `Marked “${describePostState(post)}” on Hereabouts. See the place and the latest news:`,
      baseUrl + getPostPath(post.id),
    ],
  ];

  return paragraphs.map(lines => lines.filter(Boolean).join('\n')).join('\n\n');
}

// Says why a post is not in the feed: it is hidden, closed or over.

import type { Post } from '@hereabouts/shared';
import Clock from 'lucide-react-native/icons/clock';
import { CLOSE_REASON_LABELS } from '../../config/postKinds';
import { Notice } from '../common/Notice';
import { HiddenNotice } from '../moderation/HiddenNotice';

export function PostStatusNotice({ post }: { post: Post }) {
  if (post.hidden_status)
    return <HiddenNotice type="post" status={post.hidden_status} />;
  if (post.state !== 'expired') return null;

  const message = post.close_reason
    ? `Closed by the author: ${CLOSE_REASON_LABELS[post.close_reason]}`
    : 'This post has ended.';
  return <Notice icon={Clock} tone="primary" message={message} />;
}

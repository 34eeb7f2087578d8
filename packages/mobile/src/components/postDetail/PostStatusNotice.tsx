// Says why a post is not in the feed: it is hidden, closed or over.

import { describePostEnding, type Post } from '@hereabouts/shared';
import Clock from 'lucide-react-native/icons/clock';
import { Notice } from '../common/Notice';
import { HiddenNotice } from '../moderation/HiddenNotice';

export function PostStatusNotice({ post }: { post: Post }) {
  if (post.hidden_status)
    return <HiddenNotice type="post" status={post.hidden_status} />;
  if (post.state !== 'expired') return null;

  return (
    <Notice icon={Clock} tone="primary" message={describePostEnding(post)} />
  );
}

// Says why a post is not in the feed: it is hidden, closed or over.

import type { HiddenStatus, Post } from '@hereabouts/shared';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { FLAG_REASON_LABELS } from '../../config/flagReasons';
import { CLOSE_REASON_LABELS } from '../../config/postKinds';
import { Notice } from '../common/Notice';

function describeHiddenStatus({ hidden_by, reasons }: HiddenStatus): string {
  const cause =
    hidden_by === 'moderator'
      ? 'A moderator hid this post'
      : 'This post was reported and is hidden until a moderator reviews it';
  const reasonList = reasons
    .map(reason => FLAG_REASON_LABELS[reason].toLowerCase())
    .join(', ');
  return `${cause}${reasonList && ` (${reasonList})`}. Only you can see it.`;
}

export function PostStatusNotice({ post }: { post: Post }) {
  if (post.hidden_status)
    return (
      <Notice
        icon={EyeOff}
        message={describeHiddenStatus(post.hidden_status)}
      />
    );
  if (post.state !== 'expired') return null;

  const message = post.close_reason
    ? `Closed by the author: ${CLOSE_REASON_LABELS[post.close_reason]}`
    : 'This post has ended.';
  return <Notice icon={Clock} tone="primary" message={message} />;
}

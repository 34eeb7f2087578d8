// States who can read a sighting or claim, at the top of its form.

import {
  REDACTED_UPDATE_TEXTS,
  type Post,
  type PrivateUpdateType,
} from '@hereabouts/shared';
import Lock from 'lucide-react-native/icons/lock';
import { Notice } from '../common/Notice';

interface PrivacyNoticeProps {
  post: Post;
  type: PrivateUpdateType;
}

export function PrivacyNotice({ post, type }: PrivacyNoticeProps) {
  return (
    <Notice
      icon={Lock}
      tone="primary"
      message={`Only you and @${post.author.handle} can see this, and moderators if it’s flagged. Others see just “${REDACTED_UPDATE_TEXTS[type]}” and the time.`}
    />
  );
}

// A Notice that shows `hidden_by` and `reasons` to the author of hidden content.

import type { ContentType, HiddenStatus } from '@hereabouts/shared';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { FLAG_REASON_LABELS } from '../../config/flagReasons';
import { Notice } from '../common/Notice';

interface HiddenNoticeProps {
  type: ContentType;
  status: HiddenStatus;
}

export function HiddenNotice({ type, status }: HiddenNoticeProps) {
  const cause =
    status.hidden_by === 'moderator'
      ? `A moderator hid this ${type}`
      : `This ${type} was reported and is hidden until a moderator reviews it`;
  const reasonList = status.reasons
    .map(reason => FLAG_REASON_LABELS[reason].toLowerCase())
    .join(', ');

  return (
    <Notice
      icon={EyeOff}
      message={`${cause}${reasonList && ` (${reasonList})`}. Only you can see it.`}
    />
  );
}

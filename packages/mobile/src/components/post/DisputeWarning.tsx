// Warns of a post's recent disputes, which its trust state may not reflect.

import type { Post } from '@hereabouts/shared';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { describeRecentDisputes } from '../../helpers/post/freshness';
import { Notice } from '../common/Notice';

export function DisputeWarning({ post }: { post: Post }) {
  const message = describeRecentDisputes(post);
  return message === null ? null : (
    <Notice icon={TriangleAlert} message={message} />
  );
}

// The card of a pin's post. A pin carries no text, so the card loads the post.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { describeError } from '../../../helpers/errors/describeError';
import { hasErrorCode } from '../../../helpers/errors/RequestError';
import { usePost } from '../../../hooks/post/usePost';
import { Notice } from '../../common/Notice';
import { QueryFallback } from '../../common/QueryFallback';
import { PostCardContent } from '../../post/PostCardContent';
import { PostSkeleton } from '../../post/PostSkeleton';

export function PinCard({ postId }: { postId: string }) {
  const query = usePost(postId);

  if (hasErrorCode(query.error, 'not_found'))
    return <Notice icon={CircleAlert} message={describeError(query.error)} />;
  if (!query.data)
    return (
      <QueryFallback query={query} skeleton={<PostSkeleton cardCount={1} />} />
    );
  return <PostCardContent postId={postId} />;
}

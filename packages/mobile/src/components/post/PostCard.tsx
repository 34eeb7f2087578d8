// A post's card. It selects its post by `postId`, so an event re-renders one card.

import { memo } from 'react';
import { Card } from '../common/Card';
import { PostCardContent } from './PostCardContent';

export const PostCard = memo(function PostCard({ postId }: { postId: string }) {
  return (
    <Card>
      <PostCardContent postId={postId} />
    </Card>
  );
});

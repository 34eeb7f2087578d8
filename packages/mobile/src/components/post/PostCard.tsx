// A post in a list. It reads the store itself, so an event renders one card.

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

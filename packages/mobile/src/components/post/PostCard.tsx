// A post in a list. Memoised, so that a change to one post renders one card.

import type { Post } from '@hereabouts/shared';
import { memo } from 'react';
import { Card } from '../common/Card';
import { PostCardContent } from './PostCardContent';

export const PostCard = memo(function PostCard({ post }: { post: Post }) {
  return (
    <Card>
      <PostCardContent post={post} />
    </Card>
  );
});

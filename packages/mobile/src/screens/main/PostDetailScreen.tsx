// The post detail screen, with its loading, error and not-found states.

import { ContentFallback } from '../../components/common/ContentFallback';
import { StaleDataNotice } from '../../components/common/StaleDataNotice';
import { PostSkeleton } from '../../components/post/PostSkeleton';
import { PostDetail } from '../../components/postDetail/PostDetail';
import { usePost } from '../../hooks/post/usePost';
import type { StackScreenProps } from '../../navigation/types';

export function PostDetailScreen({ route }: StackScreenProps<'PostDetail'>) {
  const query = usePost(route.params.postId);
  if (!query.data)
    return (
      <ContentFallback
        title="Post"
        query={query}
        skeleton={<PostSkeleton cardCount={2} />}
      />
    );

  return (
    <PostDetail
      key={query.data.id}
      post={query.data}
      notice={<StaleDataNotice query={query} savedAtMs={query.savedAtMs} />}
    />
  );
}

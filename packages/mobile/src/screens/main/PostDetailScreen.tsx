// One post, or why it cannot be shown.

import CircleOff from 'lucide-react-native/icons/circle-off';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { StaleDataNotice } from '../../components/common/StaleDataNotice';
import { PostSkeleton } from '../../components/post/PostSkeleton';
import { PostDetail } from '../../components/postDetail/PostDetail';
import { hasErrorCode } from '../../helpers/RequestError';
import { usePost } from '../../hooks/post/usePost';
import type { StackScreenProps } from '../../navigation/types';
import { SPACING } from '../../theme/metrics';

export function PostDetailScreen({ route }: StackScreenProps<'PostDetail'>) {
  const query = usePost(route.params.postId);
  const isRemoved = hasErrorCode(query.error, 'not_found');

  if (query.data && !isRemoved)
    return (
      <PostDetail
        key={query.data.id}
        post={query.data}
        notice={<StaleDataNotice query={query} />}
      />
    );

  return (
    <Screen>
      <ScreenHeader title="Post" />
      <View style={styles.content}>
        {isRemoved ? (
          <EmptyState
            icon={CircleOff}
            tone="unverified"
            title="This post is no longer available"
            message="Its author deleted it, or it was taken down."
          />
        ) : (
          <QueryFallback
            query={query}
            skeleton={<PostSkeleton cardCount={2} />}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
});

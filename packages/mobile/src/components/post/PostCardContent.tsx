// A post's summary, which opens its detail, over its vote buttons.

import type { Post } from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { usePredictedPost } from '../../hooks/post/useVote';
import { Touchable } from '../common/Touchable';
import { PostSummary } from './PostSummary';
import { VoteButtons } from './VoteButtons';

export function PostCardContent({ post: storedPost }: { post: Post }) {
  const navigation = useNavigation();
  const post = usePredictedPost(storedPost);

  return (
    <View testID={`post-card-${post.id}`} style={styles.container}>
      <Touchable
        accessibilityHint="Opens the post"
        onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
      >
        <PostSummary post={post} />
      </Touchable>
      <VoteButtons post={post} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
});

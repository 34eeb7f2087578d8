// A card's PostSummary, which opens PostDetail, and its VoteButtons.

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStoredPost } from '../../hooks/post/usePost';
import { Touchable } from '../common/Touchable';
import { PostSummary } from './PostSummary';
import { VoteButtons } from './VoteButtons';

export function PostCardContent({ postId }: { postId: string }) {
  const navigation = useNavigation();
  const post = useStoredPost(postId);
  if (!post) return null;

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

// The Edit post screen. Loads the post and renders EditPostForm.

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { EditPostForm } from '../../components/compose/EditPostForm';
import { PostSkeleton } from '../../components/post/PostSkeleton';
import { usePost } from '../../hooks/post/usePost';
import type { StackScreenProps } from '../../navigation/types';
import { SPACING } from '../../theme/metrics';

export function EditPostScreen({ route }: StackScreenProps<'EditPost'>) {
  const query = usePost(route.params.postId);
  // A 401 resets the post store, which must not unmount the form.
  const [initialPost] = useState(query.data);
  const post = query.data ?? initialPost;

  return (
    <Screen>
      <ScreenHeader title="Edit post" isModal />
      {post ? (
        <EditPostForm post={post} />
      ) : (
        <View style={styles.fallback}>
          <QueryFallback
            query={query}
            skeleton={<PostSkeleton cardCount={2} />}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fallback: { padding: SPACING.lg },
});

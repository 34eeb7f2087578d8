// Edit, Close and Delete, for a post's author.

import {
  CLOSE_REASON_LABELS,
  CATEGORY_RULES,
  isEditWindowOpen,
  type Post,
} from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClosePost, useDeletePost } from '../../hooks/post/useEndPost';
import { useClock } from '../../hooks/useClock';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { SPACING } from '../../theme/metrics';
import { Button } from '../common/Button';
import { OptionSheet } from '../common/OptionSheet';

export function AuthorActions({ post }: { post: Post }) {
  const navigation = useNavigation();
  const { now } = useClock();
  const closePost = useClosePost(post.id);
  const { confirmAndDelete, isDeleting } = useDeletePost(
    post.id,
    useLeaveScreen()
  );
  const [isChoosingReason, setIsChoosingReason] = useState(false);
  const isOpen = post.close_reason === null;
  const isEditable =
    isOpen &&
    new Date(post.ends_at) > now &&
    isEditWindowOpen(new Date(post.created_at), now);

  return (
    <View style={styles.row}>
      {isEditable && (
        <Button
          label="Edit"
          variant="secondary"
          size="small"
          style={styles.button}
          onPress={() => navigation.navigate('EditPost', { postId: post.id })}
        />
      )}
      {isOpen && (
        <Button
          label="Close post"
          variant="secondary"
          size="small"
          style={styles.button}
          isLoading={closePost.isPending}
          onPress={() => setIsChoosingReason(true)}
        />
      )}
      <Button
        label="Delete"
        variant="caution"
        size="small"
        style={styles.button}
        isLoading={isDeleting}
        onPress={() => void confirmAndDelete()}
      />
      {isChoosingReason && (
        <OptionSheet
          title="Close this post?"
          message="It leaves the feed for good and keeps its votes. Choose the reason that people will see."
          options={CATEGORY_RULES[post.category].closeReasons.map(reason => ({
            label: CLOSE_REASON_LABELS[reason],
            icon: CircleCheck,
            onPress: () => closePost.mutate(reason),
          }))}
          onClose={() => setIsChoosingReason(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});

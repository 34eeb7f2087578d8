// The Edit, Close, Post again and Delete buttons for a post's author.

import {
  CATEGORY_RULES,
  CLOSE_REASON_LABELS,
  getPrivateUpdateType,
  isEditWindowOpen,
  type Post,
} from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePostAgain } from '../../hooks/post/useOpenCompose';
import { useClosePost, useDeletePost } from '../../hooks/post/useOwnPost';
import { useClock } from '../../hooks/useClock';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { OptionSheet } from '../common/OptionSheet';

export function AuthorActions({ post }: { post: Post }) {
  const navigation = useNavigation();
  const { now } = useClock();
  const closePost = useClosePost(post.id);
  const postAgain = usePostAgain(post);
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
  const isPetStillMissing =
    isOpen &&
    post.state === 'expired' &&
    getPrivateUpdateType(post) === 'sighting';
  const isDeparted =
    post.state === 'expired' && post.close_reason === 'departed';
  const hasPrompt = isPetStillMissing || isDeparted;

  return (
    <View style={styles.row}>
      {hasPrompt && (
        <AppText variant="label" isCompact style={styles.prompt}>
          {isPetStillMissing ? 'Still missing?' : 'At your next stop?'}
        </AppText>
      )}
      {isEditable && (
        <Button
          label="Edit"
          variant="secondary"
          size="small"
          style={styles.button}
          onPress={() => navigation.navigate('EditPost', { postId: post.id })}
        />
      )}
      {post.state !== 'hidden' && (
        <Button
          label="Post again"
          variant={hasPrompt ? 'primary' : 'secondary'}
          size="small"
          style={styles.button}
          onPress={postAgain}
        />
      )}
      {isOpen && (
        <Button
          label={isPetStillMissing ? 'Reunited' : 'Close post'}
          variant="secondary"
          size="small"
          style={styles.button}
          isLoading={closePost.isPending}
          onPress={() =>
            isPetStillMissing
              ? closePost.mutate('reunited')
              : setIsChoosingReason(true)
          }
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
  prompt: { width: '100%', textAlign: 'center' },
  // With this padding, four buttons fit one row of a 320 pt window.
  button: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 2 },
});

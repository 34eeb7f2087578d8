// A possible duplicate of the draft, with a Confirm this instead button.

import type { Post } from '@hereabouts/shared';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { POST_STATES } from '../../config/postStates';
import { useSession } from '../../context/SessionContext';
import { summarizePost } from '../../helpers/post/describePost';
import { usePendingVote } from '../../hooks/post/useVote';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { IconLabel } from '../common/IconLabel';
import { PostMeta } from '../post/PostMeta';

interface SimilarPostRowProps {
  post: Post;
  onConfirm: () => void;
}

export function SimilarPostRow({ post, onConfirm }: SimilarPostRowProps) {
  const isOwnPost = useSession().user?.id === post.author.id;
  const isVotePending = usePendingVote(post.id) !== null;
  const summary = summarizePost(post);

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="label" numberOfLines={3} style={styles.title}>
          {post.title}
        </AppText>
        <Badge {...POST_STATES[post.state]} />
      </View>
      {summary !== '' && (
        <AppText variant="secondary" color="secondaryText">
          {summary}
        </AppText>
      )}
      <PostMeta post={post} />
      {isOwnPost || post.viewer_vote === 'confirm' ? (
        <IconLabel
          icon={Check}
          color="verified"
          label={isOwnPost ? 'You posted this' : 'You confirmed this'}
        />
      ) : (
        <Button
          label="Confirm this instead"
          icon={Check}
          variant="secondary"
          size="small"
          isLoading={isVotePending}
          onPress={onConfirm}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: 14, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  title: { flex: 1, paddingTop: 2 },
  button: { marginTop: 6 },
});

// A post's author and age, with a Follow button unless it is the viewer's post.

import type { Post } from '@hereabouts/shared';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { formatAge } from '../../helpers/format/formatTime';
import { useClock } from '../../hooks/useClock';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { FollowButton } from '../follows/FollowButton';

export function AuthorRow({ post }: { post: Post }) {
  const clock = useClock();
  const isOwnPost = useSession().user?.id === post.author.id;

  return (
    <View style={styles.row}>
      <Avatar handle={post.author.handle} size={40} />
      <View style={styles.text}>
        <AppText variant="label" isCompact adjustsFontSizeToFit>
          @{post.author.handle}
        </AppText>
        <AppText
          variant="meta"
          color="secondaryText"
          isCompact
          numberOfLines={2}
        >
          Posted {formatAge(post.created_at, clock)}
        </AppText>
      </View>
      {!isOwnPost && <FollowButton author={post.author} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});

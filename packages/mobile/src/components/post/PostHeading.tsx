// The top line of a post: its category and its trust badge.

import {
  describePostKind,
  describePostState,
  type Post,
} from '@hereabouts/shared';
import { StyleSheet, View } from 'react-native';
import { POST_STATES } from '../../config/postStates';
import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { CategoryIcon } from './CategoryIcon';

export function PostHeading({ post }: { post: Post }) {
  const { categoryColors } = useTheme();
  const { icon, tone } = POST_STATES[post.state];

  return (
    <View style={styles.row}>
      <CategoryIcon category={post.category} />
      <AppText
        variant="chip"
        isCompact
        style={[
          styles.category,
          { color: categoryColors[post.category].color },
        ]}
      >
        {describePostKind(post)}
      </AppText>
      <Badge label={describePostState(post)} icon={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  category: { flex: 1, fontSize: 13 },
});

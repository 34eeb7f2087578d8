// A post's heading: its kind, update count, latest vote and trust badge.

import {
  describePostKind,
  describePostState,
  type Post,
} from '@hereabouts/shared';
import { StyleSheet, View } from 'react-native';
import { POST_STATES } from '../../config/postStates';
import { useTheme } from '../../context/ThemeContext';
import { formatCount } from '../../helpers/format/formatText';
import { describeFreshness } from '../../helpers/post/freshness';
import { useClock } from '../../hooks/useClock';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { CategoryIcon } from './CategoryIcon';

export function PostHeading({ post }: { post: Post }) {
  const { categoryColors } = useTheme();
  const clock = useClock();
  const { icon, tone } = POST_STATES[post.state];

  return (
    <View style={styles.row}>
      <CategoryIcon category={post.category} />
      <View style={styles.text}>
        <View style={styles.firstLine}>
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
          {post.update_count > 0 && (
            <AppText
              variant="meta"
              color="secondaryText"
              isCompact
              style={styles.caption}
            >
              {formatCount(post.update_count, 'update')}
            </AppText>
          )}
        </View>
        <AppText
          variant="meta"
          color="secondaryText"
          isCompact
          numberOfLines={2}
          style={styles.caption}
        >
          {describeFreshness(post, clock)}
        </AppText>
      </View>
      <Badge label={describePostState(post)} icon={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  // The two lines together are as tall as CategoryIcon.
  category: { fontSize: 13, lineHeight: 15 },
  caption: { fontSize: 12, lineHeight: 15, fontWeight: '400' },
});

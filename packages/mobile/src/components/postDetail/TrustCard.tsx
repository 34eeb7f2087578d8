// A post's vote counts and its progress meter toward the verified state.

import {
  calculateTrustState,
  countMissingConfirmations,
  isTrustState,
  type Post,
} from '@hereabouts/shared';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  describeConfirmations,
  describeMissingConfirmations,
} from '../../helpers/post/describeTrust';
import { formatAge } from '../../helpers/format/formatTime';
import { useClock } from '../../hooks/useClock';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

const STEP_COUNT = countMissingConfirmations({
  confirm_count: 0,
  dispute_count: 0,
});

export function TrustCard({ post }: { post: Post }) {
  const { colors } = useTheme();
  const clock = useClock();
  const filledStepCount = STEP_COUNT - countMissingConfirmations(post);
  const emptyStepColor =
    calculateTrustState(post) === 'disputed' ? colors.disputed : colors.fill;
  const missingConfirmations = isTrustState(post.state)
    ? describeMissingConfirmations(post)
    : null;

  return (
    <Card accessible style={styles.card}>
      <View style={styles.counts}>
        <AppText variant="label">{describeConfirmations(post)}</AppText>
        <AppText
          variant="meta"
          color={post.dispute_count > 0 ? 'disputed' : 'secondaryText'}
        >
          {post.dispute_count} disputed
        </AppText>
      </View>
      <View style={styles.meter}>
        {Array.from({ length: STEP_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.step,
              {
                backgroundColor:
                  index < filledStepCount ? colors.verified : emptyStepColor,
              },
            ]}
          />
        ))}
      </View>
      {missingConfirmations !== null && (
        <AppText variant="meta">{missingConfirmations}</AppText>
      )}
      {post.last_confirmed_at !== null && (
        <AppText variant="meta" color="secondaryText">
          Last confirmed {formatAge(post.last_confirmed_at, clock)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  meter: { flexDirection: 'row', gap: SPACING.xs, marginVertical: 6 },
  step: { flex: 1, height: 6, borderRadius: RADII.pill },
});

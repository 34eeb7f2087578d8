// Renders a post's `details` as a grid of labeled tiles.

import { listPostFacts, type Post } from '@hereabouts/shared';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../helpers/format/formatTime';
import { useClock } from '../../hooks/useClock';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ContactLinks } from '../common/ContactLinks';

export function PostFacts({ post }: { post: Post }) {
  const clock = useClock();
  const facts = listPostFacts(post, date => formatDateTime(date, clock));
  if (facts.length === 0) return null;

  return (
    <View style={styles.grid}>
      {facts.map(({ label, value, isContact }) => (
        <Card key={label} accessible={!isContact} style={styles.tile}>
          <AppText variant="meta" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="label" selectable>
            {isContact ? <ContactLinks contactText={value} /> : value}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
});

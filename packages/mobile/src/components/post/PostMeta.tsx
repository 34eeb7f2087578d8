// A post's distance and time window. The distance is computed from the search
// center, so that it is also correct for saved posts.

import { calculateDisplayDistanceM, type Post } from '@hereabouts/shared';
import Clock from 'lucide-react-native/icons/clock';
import Navigation from 'lucide-react-native/icons/navigation';
import { StyleSheet, View } from 'react-native';
import { useDistanceFormat } from '../../context/PreferencesContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { joinParts } from '../../helpers/format/formatText';
import { formatAge, formatTimeWindow } from '../../helpers/format/formatTime';
import { useClock } from '../../hooks/useClock';
import { SPACING } from '../../theme/metrics';
import { IconLabel } from '../common/IconLabel';

export function PostMeta({ post }: { post: Post }) {
  const clock = useClock();
  const { center, centerName } = useSearchArea();
  const { formatDistance } = useDistanceFormat();
  const distance = joinParts([
    post.is_sensitive && 'Approx. area',
    center &&
      formatDistance(calculateDisplayDistanceM(center, post)) +
        (centerName ? ` from ${centerName}` : ''),
  ]);
  const time = post.close_reason
    ? `Posted ${formatAge(post.created_at, clock)}`
    : formatTimeWindow(new Date(post.starts_at), new Date(post.ends_at), clock);

  return (
    <View style={styles.row}>
      {distance !== '' && <IconLabel icon={Navigation} label={distance} />}
      <IconLabel icon={Clock} label={time} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: 2,
  },
});

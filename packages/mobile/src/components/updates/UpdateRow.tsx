// One row of UpdateTimeline, with its connector line.

import type { PostUpdate } from '@hereabouts/shared';
import Lock from 'lucide-react-native/icons/lock';
import PawPrint from 'lucide-react-native/icons/paw-print';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { formatAge, formatDateTime } from '../../helpers/format/formatTime';
import { useClock } from '../../hooks/useClock';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { IconLabel } from '../common/IconLabel';
import { IconTile } from '../common/IconTile';
import { PrivateUpdateDetails } from './PrivateUpdateDetails';
import { UpdateMenuButton } from './UpdateMenuButton';

interface UpdateRowProps {
  update: PostUpdate;
  postAuthorId: string;
  isLast: boolean;
}

const MARKER_SIZE = 32;

export function UpdateRow({ update, postAuthorId, isLast }: UpdateRowProps) {
  const { categoryColors, colors } = useTheme();
  const clock = useClock();
  const { author, sighting, claim } = update;

  return (
    <View testID={`update-${update.id}`} style={styles.row}>
      <View style={styles.markerColumn}>
        {update.type === 'text' && author ? (
          <Avatar handle={author.handle} size={MARKER_SIZE} />
        ) : (
          <IconTile
            icon={PawPrint}
            size={MARKER_SIZE}
            tone={categoryColors.lost_pet}
          />
        )}
        {!isLast && (
          <View style={[styles.line, { backgroundColor: colors.border }]} />
        )}
      </View>
      <View style={[styles.content, !isLast && styles.spacedContent]}>
        <View style={styles.header}>
          <View style={styles.byline}>
            <View style={styles.writer}>
              <AppText variant="chip">
                {author ? `@${author.handle}` : update.text}
              </AppText>
              {author?.id === postAuthorId && (
                <View style={styles.badge}>
                  <Badge label="Author" tone="primary" />
                </View>
              )}
            </View>
            <AppText variant="meta" color="secondaryText">
              {formatAge(update.created_at, clock)}
            </AppText>
          </View>
          {author && (
            <View style={styles.menuButton}>
              <UpdateMenuButton update={update} writer={author} />
            </View>
          )}
        </View>
        {author && <AppText selectable>{update.text}</AppText>}
        {sighting && (
          <IconLabel
            icon={Lock}
            label={`Private sighting · ${formatDateTime(new Date(sighting.seen_at), clock)}`}
          />
        )}
        {claim && <IconLabel icon={Lock} label="Private claim" />}
        <PrivateUpdateDetails sighting={sighting} claim={claim} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  markerColumn: { alignItems: 'center', paddingTop: 2 },
  line: { flex: 1, width: 2, marginTop: SPACING.xs, marginBottom: 2 },
  content: { flex: 1, gap: 2 },
  spacedContent: { paddingBottom: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  byline: { flex: 1 },
  writer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  badge: { marginVertical: -3 },
  menuButton: { marginVertical: -SPACING.xs, marginRight: -10 },
});

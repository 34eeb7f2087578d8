// A queue item's heading: its kind, author, age and Hidden badge.

import { describePostKind, type ModerationItem } from '@hereabouts/shared';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { StyleSheet, View } from 'react-native';
import { POST_STATES } from '../../config/postStates';
import { joinParts } from '../../helpers/format/formatText';
import { formatAge } from '../../helpers/format/formatTime';
import { useClock } from '../../hooks/useClock';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { IconTile } from '../common/IconTile';
import { CategoryIcon } from '../post/CategoryIcon';

function describeItem({
  kind,
  target_type,
  sighting,
  claim,
}: ModerationItem): string {
  if (kind) return describePostKind(kind);
  if (sighting) return 'Private sighting';
  if (claim) return 'Private claim';
  return target_type === 'update' ? 'Update' : `Pulse ${target_type}`;
}

export function QueueItemHeading({ item }: { item: ModerationItem }) {
  const clock = useClock();
  const category = item.kind?.category;

  return (
    <View style={styles.row}>
      {category ? (
        <CategoryIcon category={category} size={40} />
      ) : (
        <IconTile icon={MessagesSquare} size={40} />
      )}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="chip" style={styles.text}>
            {describeItem(item)}
          </AppText>
          {item.hidden_by && <Badge {...POST_STATES.hidden} />}
        </View>
        <AppText variant="meta" color="secondaryText">
          {joinParts([
            `@${item.author.handle}`,
            formatAge(item.created_at, clock),
          ])}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});

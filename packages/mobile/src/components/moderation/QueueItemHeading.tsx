// The top of a queue item: its kind, author and age, and whether it is visible.

import type { ModerationItem } from '@hereabouts/shared';
import Eye from 'lucide-react-native/icons/eye';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { StyleSheet, View } from 'react-native';
import { POST_KINDS } from '../../config/postKinds';
import { POST_STATES } from '../../config/postStates';
import { joinParts } from '../../helpers/formatText';
import { formatAge } from '../../helpers/formatTime';
import { useClock } from '../../hooks/useClock';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { IconTile } from '../common/IconTile';
import { CategoryIcon } from '../post/CategoryIcon';

export function QueueItemHeading({ item }: { item: ModerationItem }) {
  const clock = useClock();
  const category = item.kind?.category;

  return (
    <View style={styles.row}>
      {category ? (
        <CategoryIcon category={category} size={36} />
      ) : (
        <IconTile icon={MessagesSquare} size={36} />
      )}
      <View style={styles.text}>
        <AppText variant="chip">
          {category ? POST_KINDS[category].label : `Pulse ${item.target_type}`}
        </AppText>
        <AppText variant="meta" color="secondaryText">
          {joinParts([
            `@${item.author.handle}`,
            formatAge(item.created_at, clock),
          ])}
        </AppText>
      </View>
      {item.hidden_by ? (
        <Badge {...POST_STATES.hidden} />
      ) : (
        <Badge label="Visible" icon={Eye} tone="unverified" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  text: { flex: 1 },
});

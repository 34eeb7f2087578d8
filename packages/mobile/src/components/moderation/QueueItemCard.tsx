// One post, update, question or answer with its reports and a moderator's actions.

import type { ModerationItem } from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { POST_STATES } from '../../config/postStates';
import { joinParts } from '../../helpers/format/formatText';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { QueueItemActions, type QueueItemProps } from './QueueItemActions';
import { QueueItemContent } from './QueueItemContent';
import { QueueItemHeading } from './QueueItemHeading';
import { QueueItemReasons } from './QueueItemReasons';

interface PostLinkProps {
  postId: string;
  trust: ModerationItem['trust'];
}

function PostLink({ postId, trust }: PostLinkProps) {
  const navigation = useNavigation();

  return (
    <Touchable
      onPress={() => navigation.navigate('PostDetail', { postId })}
      style={styles.link}
    >
      {trust && (
        <View style={styles.trust}>
          <Badge {...POST_STATES[trust.state]} />
          <AppText variant="meta" color="secondaryText">
            {joinParts([
              trust.confirm_count > 0 && `${trust.confirm_count} confirmed`,
              trust.dispute_count > 0 && `${trust.dispute_count} disputed`,
            ])}
          </AppText>
        </View>
      )}
      <AppText variant="chip" color="primary" isCompact>
        Open post
      </AppText>
      <Icon icon={ChevronRight} size={16} color="primary" />
    </Touchable>
  );
}

export function QueueItemCard({ item, queueStatus }: QueueItemProps) {
  return (
    <Card testID={`queue-item-${item.target_id}`} style={styles.card}>
      <QueueItemHeading item={item} />
      <QueueItemContent item={item} />
      {item.post_id !== null && (
        <PostLink postId={item.post_id} trust={item.trust} />
      )}
      <QueueItemReasons item={item} />
      <QueueItemActions item={item} queueStatus={queueStatus} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -6,
    paddingVertical: SPACING.xs,
  },
  trust: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});

// The action buttons of a queue item. The queue adds Review author and Suspend author.

import type { ContentAction, ModerationItem } from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserX from 'lucide-react-native/icons/user-x';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../context/useAppStatus';
import {
  describeAction,
  listReviewActions,
  type QueueStatus,
} from '../../helpers/moderation/moderationActions';
import { useModerationAction } from '../../hooks/moderation/useModeration';
import { SPACING } from '../../theme/metrics';
import { Button } from '../common/Button';
import { IconLabel } from '../common/IconLabel';

export interface QueueItemProps {
  item: ModerationItem;
  /** Absent on the Account review screen. */
  queueStatus?: QueueStatus;
}

const BUTTON_APPEARANCES = {
  dismiss: { icon: Check, variant: 'neutral' },
  restore: { icon: RotateCcw, variant: 'secondary' },
  hide: { icon: EyeOff, variant: 'caution' },
  suspend_author: { variant: 'text' },
} as const;

export function QueueItemActions({ item, queueStatus }: QueueItemProps) {
  const { target_type, target_id, version } = item;
  const navigation = useNavigation();
  const { confirmAndApply, pendingAction } = useModerationAction(target_id);
  const isOnline = useIsOnline();

  function renderButton(action: ContentAction) {
    const text = describeAction(action, item);
    return (
      <Button
        key={action}
        {...BUTTON_APPEARANCES[action]}
        label={text.label}
        size="small"
        isDisabled={!isOnline || pendingAction !== null}
        isLoading={pendingAction === action}
        onPress={() =>
          void confirmAndApply(
            { target_type, target_id, action, expected_version: version },
            text
          )
        }
        style={styles.cell}
      />
    );
  }

  return (
    <View>
      <View style={styles.row}>
        {listReviewActions(item, queueStatus === 'open').map(renderButton)}
      </View>
      {queueStatus && (
        <View style={[styles.row, styles.authorRow]}>
          <Button
            label="Review author"
            variant="text"
            size="small"
            onPress={() =>
              navigation.navigate('AccountReview', { userId: item.author.id })
            }
            style={styles.cell}
          />
          {item.is_author_suspended ? (
            <View style={styles.cell}>
              <IconLabel icon={UserX} label="Suspended" />
            </View>
          ) : (
            renderButton('suspend_author')
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // The height of the text buttons replaces the card's bottom padding.
  authorRow: { marginTop: SPACING.xs, marginBottom: -10 },
  // Two columns, or one at large font scales.
  cell: {
    flexGrow: 1,
    minWidth: '48%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});

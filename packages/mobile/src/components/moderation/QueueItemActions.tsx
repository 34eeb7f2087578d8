// The decisions that apply to a queue item, and the suspension of its author.

import type { ContentAction, ModerationItem } from '@hereabouts/shared';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserX from 'lucide-react-native/icons/user-x';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import {
  describeAction,
  listReviewActions,
  type QueueStatus,
} from '../../helpers/moderation/moderationActions';
import { useModerationAction } from '../../hooks/moderation/useModerationQueue';
import { useIsOnline } from '../../context/useAppStatus';
import { SPACING } from '../../theme/metrics';
import { Button } from '../common/Button';
import { IconLabel } from '../common/IconLabel';

interface QueueItemActionsProps {
  item: ModerationItem;
  status: QueueStatus;
}

const BUTTON_APPEARANCES = {
  dismiss: { icon: Check, variant: 'neutral' },
  restore: { icon: RotateCcw, variant: 'secondary' },
  hide: { icon: EyeOff, variant: 'caution' },
  suspend_author: { icon: UserX, variant: 'text' },
} as const;

export function QueueItemActions({ item, status }: QueueItemActionsProps) {
  const { confirmAndApply, pendingAction } = useModerationAction(item);
  const isOnline = useIsOnline();
  const isOwnContent = useSession().user?.id === item.author.id;

  function renderButton(action: ContentAction) {
    return (
      <Button
        key={action}
        {...BUTTON_APPEARANCES[action]}
        label={describeAction(action, item).label}
        size="small"
        isDisabled={!isOnline || pendingAction !== null}
        isLoading={pendingAction === action}
        onPress={() => void confirmAndApply(action)}
        style={styles.button}
      />
    );
  }

  return (
    <View>
      <View style={styles.decisions}>
        {listReviewActions(item, status).map(renderButton)}
      </View>
      {item.is_author_suspended && (
        <View style={styles.suspendedLabel}>
          <IconLabel icon={UserX} label="The author is suspended" />
        </View>
      )}
      {!item.is_author_suspended && !isOwnContent && (
        <View style={styles.suspendButton}>
          {renderButton('suspend_author')}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  decisions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Two columns, or one where large text needs the width.
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: SPACING.xs },
  suspendedLabel: { alignItems: 'center', marginTop: SPACING.md },
  // The text button's own height stands in for the card's bottom padding.
  suspendButton: {
    flexDirection: 'row',
    marginTop: SPACING.xs,
    marginBottom: -10,
  },
});

// Reported, auto-flagged and hidden content, for moderators.

import { useNavigation } from '@react-navigation/native';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AccountScreen } from '../../components/common/AccountScreen';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { QueueList } from '../../components/moderation/QueueList';
import type { QueueStatus } from '../../helpers/moderation/moderationActions';
import { useModerationQueue } from '../../hooks/moderation/useModerationQueue';
import { SPACING } from '../../theme/metrics';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'hidden', label: 'Hidden' },
] as const;

export function ModerationQueueScreen() {
  const navigation = useNavigation();
  const [status, setStatus] = useState<QueueStatus>('open');
  const queue = useModerationQueue(status);

  return (
    <AccountScreen title="Moderation queue">
      {queue.hasAccess ? (
        <>
          <SegmentedControl
            options={STATUS_OPTIONS}
            selectedValue={status}
            onChange={setStatus}
            style={styles.tabs}
          />
          <QueueList key={status} queue={queue} status={status} />
        </>
      ) : (
        <EmptyState
          icon={ShieldOff}
          tone="unverified"
          title="You can’t moderate right now"
          message="Your account no longer has access to the queue. The decisions you made still stand."
        >
          <Button
            label="Back to profile"
            size="small"
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      )}
    </AccountScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});

// The moderation queue screen. Lists reported, auto-flagged and hidden content.

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ModeratorScreen } from '../../components/moderation/ModeratorScreen';
import { QueueList } from '../../components/moderation/QueueList';
import type { QueueStatus } from '../../helpers/moderation/moderationActions';
import { useModerationQueue } from '../../hooks/moderation/useModeration';
import { SPACING } from '../../theme/metrics';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'hidden', label: 'Hidden' },
] as const;

export function ModerationQueueScreen() {
  const [status, setStatus] = useState<QueueStatus>('open');
  const queue = useModerationQueue(status);

  return (
    <ModeratorScreen title="Moderation queue" error={queue.query.error}>
      <SegmentedControl
        options={STATUS_OPTIONS}
        selectedValue={status}
        onChange={setStatus}
        style={styles.tabs}
      />
      <QueueList key={status} queue={queue} status={status} />
    </ModeratorScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});

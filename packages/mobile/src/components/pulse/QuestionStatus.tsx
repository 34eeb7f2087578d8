// A question's Live, Closed or Hidden badge, with its closing time.

import type { PulseQuestion } from '@hereabouts/shared';
import { StyleSheet, View } from 'react-native';
import { POST_STATES } from '../../config/postStates';
import { formatAge, formatDuration } from '../../helpers/format/formatTime';
import { useRemainingMs } from '../../hooks/pulse/useThread';
import { useClock } from '../../hooks/useClock';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { LiveBadge } from '../common/LiveBadge';

export function QuestionStatus({ question }: { question: PulseQuestion }) {
  const clock = useClock();
  const remainingMs = useRemainingMs(question);
  const isOpen = remainingMs > 0;

  function renderBadge() {
    if (question.hidden_status) return <Badge {...POST_STATES.hidden} />;
    return isOpen ? <LiveBadge /> : <Badge label="Closed" tone="unverified" />;
  }

  return (
    <View style={styles.status}>
      {renderBadge()}
      <AppText variant="meta" color={isOpen ? 'primary' : 'secondaryText'}>
        {isOpen
          ? `Closes in ${formatDuration(remainingMs)}`
          : formatAge(question.closes_at, clock)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

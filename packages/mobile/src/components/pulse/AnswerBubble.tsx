// An answer in a thread. Pressing another user's answer calls `onOpenMenu`.

import type { PulseAnswer } from '@hereabouts/shared';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import { formatAge } from '../../helpers/format/formatTime';
import { useClock } from '../../hooks/useClock';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface AnswerBubbleProps {
  answer: PulseAnswer;
  isHighlighted: boolean;
  onOpenMenu: (answer: PulseAnswer) => void;
}

export function AnswerBubble({
  answer,
  isHighlighted,
  onOpenMenu,
}: AnswerBubbleProps) {
  const { colors } = useTheme();
  const clock = useClock();
  const isOwnAnswer = useSession().user?.id === answer.author.id;

  const bubble = (
    <View style={styles.row}>
      <Avatar handle={answer.author.handle} />
      <Card
        style={[
          styles.bubble,
          isHighlighted && { backgroundColor: colors.primaryTint },
        ]}
      >
        <View style={styles.header}>
          <AppText variant="chip" isCompact style={styles.handle}>
            @{answer.author.handle}
          </AppText>
          <AppText variant="meta" color="secondaryText" isCompact>
            {formatAge(answer.created_at, clock)}
          </AppText>
          {!isOwnAnswer && (
            <Icon icon={Ellipsis} size={16} color="secondaryText" />
          )}
        </View>
        <AppText>{answer.text}</AppText>
      </Card>
    </View>
  );

  if (isOwnAnswer) return bubble;
  return (
    <Touchable
      accessibilityHint="Offers Report and Block"
      onPress={() => onOpenMenu(answer)}
    >
      {bubble}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  bubble: { flex: 1, gap: 2, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  handle: { flex: 1 },
});

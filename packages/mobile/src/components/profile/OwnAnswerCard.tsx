// A card with one of the user's answers and its question. A press opens the thread.

import type { OwnAnswer } from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { StyleSheet, View } from 'react-native';
import { POST_STATES } from '../../config/postStates';
import { formatAge } from '../../helpers/format/formatTime';
import { useClock } from '../../hooks/useClock';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconLabel } from '../common/IconLabel';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { HiddenNotice } from '../moderation/HiddenNotice';

export function OwnAnswerCard({ answer }: { answer: OwnAnswer }) {
  const navigation = useNavigation();
  const clock = useClock();
  const hasThread = answer.question_text !== null;

  const card = (
    <Card style={styles.card}>
      <View style={styles.question}>
        <IconTile
          icon={MessagesSquare}
          size={30}
          tone={hasThread ? 'primary' : 'unverified'}
        />
        <AppText
          variant="chip"
          color="secondaryText"
          numberOfLines={3}
          style={styles.questionText}
        >
          {answer.question_text ?? 'This question is no longer available'}
        </AppText>
        {answer.is_hidden && <Badge {...POST_STATES.hidden} />}
      </View>
      <AppText>{answer.text}</AppText>
      {answer.hidden_status && (
        <HiddenNotice type="answer" status={answer.hidden_status} />
      )}
      <IconLabel
        icon={Clock}
        label={`Answered ${formatAge(answer.created_at, clock)}`}
      />
    </Card>
  );

  if (!hasThread) return card;
  return (
    <Touchable
      accessibilityHint="Opens the question"
      onPress={() =>
        navigation.navigate('PulseThread', { questionId: answer.question_id })
      }
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  question: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  questionText: { flex: 1 },
});

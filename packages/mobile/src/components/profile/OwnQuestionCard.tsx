// A card with one of the user's questions and its status. A press opens the thread.

import type { PulseQuestion } from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../helpers/format/formatTime';
import { useClock } from '../../hooks/useClock';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconLabel } from '../common/IconLabel';
import { Touchable } from '../common/Touchable';
import { HiddenNotice } from '../moderation/HiddenNotice';
import { AnswerCountLabel } from '../pulse/AnswerCountLabel';
import { QuestionStatus } from '../pulse/QuestionStatus';

export function OwnQuestionCard({ question }: { question: PulseQuestion }) {
  const navigation = useNavigation();
  const clock = useClock();

  return (
    <Touchable
      accessibilityHint="Opens the question"
      onPress={() =>
        navigation.navigate('PulseThread', { questionId: question.id })
      }
    >
      <Card style={styles.card}>
        <QuestionStatus question={question} />
        <AppText variant="cardTitle">{question.text}</AppText>
        <View style={styles.meta}>
          <AnswerCountLabel count={question.answer_count} />
          <IconLabel
            icon={Clock}
            label={`Asked ${formatAge(question.created_at, clock)}`}
          />
        </View>
        {question.hidden_status && (
          <HiddenNotice type="question" status={question.hidden_status} />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  meta: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});

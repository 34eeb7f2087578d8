// An open question in the list: time left, answers, and whether it is in range.

import type { PulseQuestion } from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Navigation from 'lucide-react-native/icons/navigation';
import { StyleSheet, View } from 'react-native';
import { useLocation } from '../../context/LocationContext';
import { useDistanceFormat } from '../../context/PreferencesContext';
import { useSession } from '../../context/SessionContext';
import { formatDuration } from '../../helpers/format/formatTime';
import { measureAnswerRange } from '../../helpers/pulse/questionStatus';
import { useClock } from '../../hooks/useClock';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconLabel } from '../common/IconLabel';
import { Touchable } from '../common/Touchable';
import { AnswerCountLabel } from './AnswerCountLabel';

export function QuestionCard({ question }: { question: PulseQuestion }) {
  const navigation = useNavigation();
  const { now } = useClock();
  const { fix } = useLocation();
  const { formatDistance } = useDistanceFormat();
  const isOwnQuestion = useSession().user?.id === question.author.id;
  const range = fix && measureAnswerRange(question, fix.position);

  function renderBadge() {
    if (isOwnQuestion) return <Badge label="Your question" tone="primary" />;
    if (range?.isInRange)
      return <Badge label="You can answer" tone="verified" icon={Check} />;
    return (
      <Badge
        label={range ? 'Get closer to answer' : 'Needs your location'}
        tone="unverified"
      />
    );
  }

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('PulseThread', { questionId: question.id })
      }
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <Avatar handle={question.author.handle} size={28} />
          <AppText
            variant="meta"
            color="secondaryText"
            isCompact
            style={styles.handle}
          >
            @{question.author.handle}
          </AppText>
          {renderBadge()}
        </View>
        <AppText variant="cardTitle">{question.text}</AppText>
        <View style={styles.meta}>
          <AnswerCountLabel count={question.answer_count} />
          <IconLabel
            icon={Clock}
            label={`${formatDuration(Date.parse(question.closes_at) - now.getTime())} left`}
          />
          {range && (
            <IconLabel
              icon={Navigation}
              label={formatDistance(range.distanceM)}
            />
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  handle: { flex: 1 },
  meta: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: 2,
  },
});

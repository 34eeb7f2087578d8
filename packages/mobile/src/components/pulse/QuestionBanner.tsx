// A thread's header: the question's text, status, author and radius.

import type { PulseQuestion } from '@hereabouts/shared';
import { StyleSheet, View } from 'react-native';
import { useDistanceFormat } from '../../context/PreferencesContext';
import { useTheme } from '../../context/ThemeContext';
import { joinParts } from '../../helpers/format/formatText';
import { formatAge } from '../../helpers/format/formatTime';
import { useRemainingMs } from '../../hooks/pulse/useThread';
import { useClock } from '../../hooks/useClock';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { QuestionStatus } from './QuestionStatus';

export function QuestionBanner({ question }: { question: PulseQuestion }) {
  const { colors } = useTheme();
  const clock = useClock();
  const { formatRadius } = useDistanceFormat();
  const isOpen = useRemainingMs(question) > 0;

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: isOpen ? colors.primaryTint : colors.surface },
      ]}
    >
      <QuestionStatus question={question} />
      <AppText role="heading" variant="heading">
        {question.text}
      </AppText>
      <AppText variant="meta" color="secondaryText">
        {joinParts([
          `@${question.author.handle}`,
          formatAge(question.created_at, clock),
          `within ${formatRadius(question.radius_m)}`,
        ])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.card },
});

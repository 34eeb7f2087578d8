// The Pulse tab. Lists the open questions in the search area.

import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { AreaHeader } from '../../components/area/AreaHeader';
import { MissingArea } from '../../components/area/MissingArea';
import { WidenRadiusButton } from '../../components/area/WidenRadiusButton';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CardList } from '../../components/common/CardList';
import { EmptyState } from '../../components/common/EmptyState';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../../components/common/FloatingButton';
import { Notice } from '../../components/common/Notice';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { StaleDataNotice } from '../../components/common/StaleDataNotice';
import { QuestionCard } from '../../components/pulse/QuestionCard';
import { useMemberAction } from '../../context/MemberActionContext';
import { useDistanceFormat } from '../../context/PreferencesContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { formatCount } from '../../helpers/format/formatText';
import { useAreaName } from '../../hooks/area/usePlaces';
import {
  useAnswerableQuestions,
  useSearchAreaQuestions,
} from '../../hooks/pulse/useQuestions';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { SPACING } from '../../theme/metrics';

export function PulseScreen() {
  const navigation = useNavigation();
  const { center, radiusKm, centerOnDevice } = useSearchArea();
  const { formatRadius } = useDistanceFormat();
  const { runAsMember } = useMemberAction();
  const areaName = useAreaName();
  const { query, questions } = useSearchAreaQuestions();
  const unlistedCount = useAnswerableQuestions().filter(({ id }) =>
    questions?.every(question => question.id !== id)
  ).length;
  const { isRefreshing, startRefresh } = usePullToRefresh(
    async () => center && query.refetch()
  );
  const openAsk = () => runAsMember(() => navigation.navigate('Ask'));
  const hasQuestions = questions !== undefined && questions.length > 0;
  const skeleton = <Skeleton cardCount={4} />;

  function renderEmptyList() {
    if (!center) return <MissingArea skeleton={skeleton} />;
    if (!questions) return <QueryFallback query={query} skeleton={skeleton} />;
    return (
      <EmptyState
        icon={MessagesSquare}
        title={`No open questions within ${formatRadius(radiusKm * 1_000)}`}
        message="Wondering about a line, a noise or a detour? People on the spot can tell you."
      >
        <Button label="Ask" icon={Plus} size="small" onPress={openAsk} />
        <WidenRadiusButton />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <AreaHeader title="Pulse" />
      <CardList
        data={questions}
        keyExtractor={question => question.id}
        renderItem={({ item }) => <QuestionCard question={item} />}
        isRefreshing={isRefreshing}
        onRefresh={startRefresh}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        ListHeaderComponent={
          <View style={styles.header}>
            {questions && <StaleDataNotice query={query} />}
            {unlistedCount > 0 && (
              <Notice
                icon={MessagesSquare}
                tone="primary"
                message={`You can answer ${formatCount(unlistedCount, 'question')} where you are.`}
                action={{ label: 'Show', onPress: centerOnDevice }}
              />
            )}
            {hasQuestions ? (
              <AppText variant="chip" color="secondaryText">
                {formatCount(questions.length, 'open question')}{' '}
                {areaName ? `in ${areaName}` : 'nearby'}
              </AppText>
            ) : (
              renderEmptyList()
            )}
          </View>
        }
      />
      {hasQuestions && <FloatingButton label="Ask" onPress={openAsk} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
});

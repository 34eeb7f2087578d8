// The thread screen: one question, its answers and the answer input.

import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from '../../components/common/BottomBar';
import { ContentFallback } from '../../components/common/ContentFallback';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Skeleton } from '../../components/common/Skeleton';
import { AnswerList } from '../../components/pulse/AnswerList';
import { ThreadFooter } from '../../components/pulse/ThreadFooter';
import { ThreadMenuButton } from '../../components/pulse/ThreadMenuButton';
import { hasErrorCode } from '../../helpers/errors/RequestError';
import { useThread } from '../../hooks/pulse/useThread';
import type { StackScreenProps } from '../../navigation/types';

export function PulseThreadScreen({ route }: StackScreenProps<'PulseThread'>) {
  const insets = useSafeAreaInsets();
  const query = useThread(route.params.questionId);
  const thread = query.data;
  if (!thread || hasErrorCode(query.error, 'not_found'))
    return (
      <ContentFallback title="Question" query={query} skeleton={<Skeleton />} />
    );

  return (
    <Screen key={thread.id}>
      <ScreenHeader
        title="Question"
        trailing={<ThreadMenuButton question={thread} />}
      />
      {/* The offset subtracts `insets.bottom`, which the keyboard covers. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.body}
      >
        <AnswerList
          thread={thread}
          query={query}
          linkedAnswerId={route.params.answerId}
        />
        <BottomBar>
          <ThreadFooter question={thread} />
        </BottomBar>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});

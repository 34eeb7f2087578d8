// A question over its answers, oldest first.

import type { PulseAnswer, PulseThread } from '@hereabouts/shared';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { formatCount } from '../../helpers/format/formatText';
import type { useThread } from '../../hooks/pulse/useThread';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { CardList } from '../common/CardList';
import { StaleDataNotice } from '../common/StaleDataNotice';
import { ContentMenu } from '../moderation/ContentMenu';
import { AnswerBubble } from './AnswerBubble';
import { EmptyThread } from './EmptyThread';
import { QuestionBanner } from './QuestionBanner';

interface AnswerListProps {
  thread: PulseThread;
  query: ReturnType<typeof useThread>;
}

export function AnswerList({ thread, query }: AnswerListProps) {
  const { answers } = thread;
  const userId = useSession().user?.id;
  const { isRefreshing, startRefresh } = usePullToRefresh(query.refetch);
  const [menu, setMenu] = useState<{
    answer: PulseAnswer;
    isOpen: boolean;
  } | null>(null);
  const listRef = useRef<FlashListRef<PulseAnswer>>(null);
  const previousCountRef = useRef(answers.length);

  // Follows a new answer, unless the user has scrolled up to read.
  useEffect(() => {
    const list = listRef.current;
    const previousCount = previousCountRef.current;
    previousCountRef.current = answers.length;
    if (!list || answers.length <= previousCount) return;

    const isAtEnd = list.computeVisibleIndices().endIndex >= previousCount - 1;
    if (isAtEnd || answers.at(-1)?.author.id === userId)
      list.scrollToEnd({ animated: true });
  }, [answers, userId]);

  return (
    <>
      <CardList
        ref={listRef}
        data={answers}
        keyExtractor={answer => answer.id}
        renderItem={({ item }) => (
          <AnswerBubble
            answer={item}
            onOpenMenu={answer => setMenu({ answer, isOpen: true })}
          />
        )}
        isRefreshing={isRefreshing}
        onRefresh={startRefresh}
        ListHeaderComponent={
          <View style={styles.header}>
            <StaleDataNotice query={query} />
            <QuestionBanner question={thread} />
            {answers.length > 0 && (
              <AppText
                variant="chip"
                color="secondaryText"
                style={styles.count}
              >
                {formatCount(answers.length, 'answer')} from people on the spot
              </AppText>
            )}
          </View>
        }
        ListEmptyComponent={<EmptyThread question={thread} />}
      />
      {menu && (
        <ContentMenu
          target={{ target_type: 'answer', target_id: menu.answer.id }}
          author={menu.answer.author}
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
  count: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
});

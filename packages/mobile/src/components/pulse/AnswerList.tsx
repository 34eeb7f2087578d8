// A thread's list: QuestionBanner, then the answers, oldest first.

import type { PulseAnswer, PulseThread } from '@hereabouts/shared';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { formatCount } from '../../helpers/format/formatText';
import type { useThread } from '../../hooks/pulse/useThread';
import { usePagePrefetch } from '../../hooks/usePagedQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { StaleDataNotice } from '../common/StaleDataNotice';
import { ContentMenu } from '../moderation/ContentMenu';
import { AnswerBubble } from './AnswerBubble';
import { EmptyThread } from './EmptyThread';
import { QuestionBanner } from './QuestionBanner';

// Bounds the paging when `linkedAnswerId` has been removed.
const MAX_SEARCHED_ANSWER_COUNT = 600;

/** Returns the list props that scroll to `linkedAnswerId` and to each new answer. */
function useAnswerScroll(
  answers: PulseAnswer[],
  query: ReturnType<typeof useThread>,
  linkedAnswerId: string | undefined
) {
  const userId = useSession().user?.id;
  const ref = useRef<FlashListRef<PulseAnswer>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);

  const linkedIndex = answers.findIndex(({ id }) => id === linkedAnswerId);
  usePagePrefetch(
    query,
    linkedAnswerId !== undefined &&
      linkedIndex === -1 &&
      answers.length < MAX_SEARCHED_ANSWER_COUNT
  );

  const scrollToLinkedAnswer = useEffectEvent(() =>
    ref.current?.scrollToIndex({ index: linkedIndex, viewPosition: 0.5 })
  );
  const isLinkedAnswerListed = isLaidOut && linkedIndex !== -1;
  useEffect(() => {
    if (isLinkedAnswerListed) void scrollToLinkedAnswer();
  }, [isLinkedAnswerListed, linkedAnswerId]);

  // Scrolls only if the list is at its end or the latest answer is the user's.
  const scrollToLatestAnswer = useEffectEvent(() => {
    const list = ref.current;
    if (!list || !isLaidOut) return;
    const isAtEnd = list.computeVisibleIndices().endIndex >= answers.length - 2;
    if (isAtEnd || answers.at(-1)?.author.id === userId)
      list.scrollToEnd({ animated: true });
  });
  const latestAnswerId = answers.at(-1)?.id;
  useEffect(() => {
    if (latestAnswerId) scrollToLatestAnswer();
  }, [latestAnswerId]);

  return { ref, onLoad: () => setIsLaidOut(true) };
}

interface AnswerListProps {
  thread: PulseThread;
  query: ReturnType<typeof useThread>;
  /** The answer to scroll to and highlight. */
  linkedAnswerId?: string;
}

export function AnswerList({ thread, query, linkedAnswerId }: AnswerListProps) {
  const { answers } = thread;
  const { isRefreshing, startRefresh } = usePullToRefresh(query.refetch);
  const [menu, setMenu] = useState<{
    answer: PulseAnswer;
    isOpen: boolean;
  } | null>(null);
  const scrollProps = useAnswerScroll(answers, query, linkedAnswerId);

  return (
    <>
      <CardList
        {...scrollProps}
        data={answers}
        keyExtractor={answer => answer.id}
        renderItem={({ item }) => (
          <AnswerBubble
            answer={item}
            isHighlighted={item.id === linkedAnswerId}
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
                {formatCount(thread.answer_count, 'answer')} from people on the
                spot
              </AppText>
            )}
            {query.hasNextPage && (
              <Button
                label="Show earlier answers"
                variant="secondary"
                size="small"
                isLoading={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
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

// A thread's list: QuestionBanner, then the answers, oldest first.

import type { PulseAnswer, PulseThread } from '@hereabouts/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../helpers/format/formatText';
import { useAnswerScroll } from '../../hooks/pulse/useAnswerScroll';
import type { useThread } from '../../hooks/pulse/useThread';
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

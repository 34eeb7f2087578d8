// Scrolls a thread's list to a linked answer, and to each new answer.

import type { PulseAnswer } from '@hereabouts/shared';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import type { Paging } from '../useNextPage';

// Bounds the paging when `linkedAnswerId` has been removed.
const MAX_SEARCHED_ANSWER_COUNT = 600;

/** Returns the list's `ref` and `onLoad` props. */
export function useAnswerScroll(
  answers: PulseAnswer[],
  paging: Paging,
  linkedAnswerId: string | undefined
) {
  const userId = useSession().user?.id;
  const ref = useRef<FlashListRef<PulseAnswer>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);

  const linkedIndex = answers.findIndex(({ id }) => id === linkedAnswerId);
  const shouldFetchEarlierPage =
    linkedAnswerId !== undefined &&
    linkedIndex === -1 &&
    answers.length < MAX_SEARCHED_ANSWER_COUNT &&
    paging.hasNextPage &&
    paging.fetchStatus === 'idle' &&
    !paging.isFetchNextPageError;
  const { fetchNextPage } = paging;
  useEffect(() => {
    if (shouldFetchEarlierPage) void fetchNextPage();
  }, [answers.length, fetchNextPage, shouldFetchEarlierPage]);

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

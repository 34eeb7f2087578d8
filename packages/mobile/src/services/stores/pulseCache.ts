// Applies events and the user's own writes to cached question lists and threads.

import type {
  PulseAnswer,
  PulseQuestion,
  PulseThread,
  QuestionsResponse,
} from '@hereabouts/shared';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { QUERY_KEYS } from '../api/queryKeys';
import { updateQueries } from './updateQueries';

/** Returns the first page's question with the answers of all pages, oldest first. */
export function mergeThreadPages({
  pages,
}: InfiniteData<PulseThread>): PulseThread {
  const thread = pages.reduce((laterPages, page) => ({
    ...laterPages,
    answers: [...page.answers, ...laterPages.answers],
  }));
  // A restored answer is added to the latest page, and can be in an earlier one.
  const answersById = new Map(
    thread.answers.map(answer => [answer.id, answer])
  );
  return {
    ...thread,
    answers: [...answersById.values()].sort(
      (first, second) =>
        Date.parse(first.created_at) - Date.parse(second.created_at)
    ),
  };
}

function updateThreadPages(
  queryClient: QueryClient,
  questionId: string,
  updatePages: (pages: PulseThread[]) => PulseThread[]
): void {
  updateQueries<InfiniteData<PulseThread>>(
    queryClient,
    [QUERY_KEYS.thread, questionId],
    data => ({ ...data, pages: updatePages(data.pages) })
  );
}

function hasAnswer(pages: PulseThread[], answerId: string): boolean {
  return pages.some(page => page.answers.some(({ id }) => id === answerId));
}

/** Deduplicates by id, because an answer arrives as an event and as a response. */
export function storeAnswer(
  queryClient: QueryClient,
  answer: PulseAnswer
): void {
  updateThreadPages(queryClient, answer.question_id, pages =>
    hasAnswer(pages, answer.id)
      ? pages
      : pages.map((page, index) => ({
          ...page,
          answers: index === 0 ? [...page.answers, answer] : page.answers,
          answer_count: page.answer_count + 1,
        }))
  );
}

export function removeAnswer(
  queryClient: QueryClient,
  questionId: string,
  answerId: string
): void {
  updateThreadPages(queryClient, questionId, pages =>
    hasAnswer(pages, answerId)
      ? pages.map(page => ({
          ...page,
          answers: page.answers.filter(({ id }) => id !== answerId),
          answer_count: page.answer_count - 1,
        }))
      : pages
  );
}

function replaceListedQuestion(
  queryClient: QueryClient,
  questionId: string,
  replacements: PulseQuestion[]
): void {
  updateQueries<QuestionsResponse>(
    queryClient,
    [QUERY_KEYS.questions],
    data => ({
      ...data,
      questions: [
        ...replacements,
        ...data.questions.filter(({ id }) => id !== questionId),
      ],
    })
  );
}

/** Adds `question` to the list of every area; useOpenQuestions filters by radius. */
export function addListedQuestion(
  queryClient: QueryClient,
  question: PulseQuestion
): void {
  replaceListedQuestion(queryClient, question.id, [question]);
}

export function removeListedQuestion(
  queryClient: QueryClient,
  questionId: string
): void {
  replaceListedQuestion(queryClient, questionId, []);
}

export function markQuestionClosed(
  queryClient: QueryClient,
  questionId: string,
  closesAt: string
): void {
  removeListedQuestion(queryClient, questionId);
  updateThreadPages(queryClient, questionId, pages =>
    pages.map(page => ({ ...page, closes_at: closesAt, is_closed: true }))
  );
}

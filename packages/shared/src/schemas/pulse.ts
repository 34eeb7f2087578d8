// Pulse questions and their answers.

import { z } from 'zod';
import { ANSWER_LENGTH, QUESTION_LENGTH } from '../limits';
import type { Author } from './accounts';
import { createTextSchema, idSchema } from './fields';
import type { HiddenStatus } from './moderation';
import { positionSchema, type Position } from './position';

export const QUESTION_LIFETIMES_HOURS = [1, 3, 6] as const;

export const questionParamsSchema = z.object({ questionId: idSchema });

export const createQuestionRequestSchema = positionSchema.extend({
  id: idSchema,
  text: createTextSchema(QUESTION_LENGTH),
  lifetime_hours: z.literal(QUESTION_LIFETIMES_HOURS),
});
export type CreateQuestionRequest = z.infer<typeof createQuestionRequestSchema>;

export const createAnswerRequestSchema = positionSchema.extend({
  id: idSchema,
  question_id: idSchema,
  text: createTextSchema(ANSWER_LENGTH),
});
export type CreateAnswerRequest = z.infer<typeof createAnswerRequestSchema>;

export const closeQuestionRequestSchema = z.object({ question_id: idSchema });
export type CloseQuestionRequest = z.infer<typeof closeQuestionRequestSchema>;

/** `lat` and `lng` are an H3 cell center (resolution 9), not the asker's position. */
export interface PulseQuestion extends Position {
  id: string;
  author: Author;
  text: string;
  radius_m: number;
  closes_at: string;
  /** True if `closes_at` has passed on the server's clock. */
  is_closed: boolean;
  answer_count: number;
  room_id: string;
  /** Set while the question is hidden, when only its author can read it. */
  hidden_status?: HiddenStatus;
  created_at: string;
}

export interface PulseAnswer {
  id: string;
  question_id: string;
  author: Author;
  text: string;
  created_at: string;
}

export interface PulseThread extends PulseQuestion {
  /** The latest page of answers, oldest first. */
  answers: PulseAnswer[];
  /** The cursor of the page of earlier answers. */
  next_cursor: string | null;
}

export interface QuestionsResponse {
  questions: PulseQuestion[];
  room_ids: string[];
}

/** GET /me/questions */
export interface OwnQuestionsResponse {
  questions: PulseQuestion[];
  next_cursor: string | null;
}

export interface OwnAnswer extends PulseAnswer {
  /** Null when the viewer may no longer see the question. */
  question_text: string | null;
  is_hidden: boolean;
  hidden_status?: HiddenStatus;
}

/** GET /me/answers */
export interface OwnAnswersResponse {
  answers: OwnAnswer[];
  next_cursor: string | null;
}

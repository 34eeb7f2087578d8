// The WebSocket events in both directions.

import { z } from 'zod';
import type { User } from './accounts';
import type { CityCell } from './city';
import type { ErrorResponse } from './errors';
import type { UserNotification } from './notifications';
import type { PostKind } from './postKinds';
import type { Post, PostTrust } from './posts';
import type {
  CloseQuestionRequest,
  CreateAnswerRequest,
  PulseAnswer,
  PulseQuestion,
} from './pulse';
import type { PostUpdate } from './updates';

/** Matches public rooms only: the server assigns the private ones. */
export const roomRequestSchema = z.object({
  room_id: z
    .string()
    .regex(/^((area|city):[0-9a-f]{15}|question:[0-9a-f-]{36})$/),
});
export type RoomRequest = z.infer<typeof roomRequestSchema>;

type DisputeField = 'last_disputed_at' | 'recent_dispute_count';

/** The fields that a vote can change. An absent one is unchanged. */
type VoteResult = Omit<
  PostTrust,
  DisputeField | 'update_count' | 'last_update_at'
> &
  Partial<Pick<PostTrust, DisputeField>>;

/** An event omits each of these fields from a whole post while it has this value. */
export const EVENT_POST_DEFAULTS = {
  last_disputed_at: null,
  recent_dispute_count: 0,
  update_count: 0,
  last_update_at: null,
  viewer_voted_at: null,
} satisfies Partial<Post>;

type DefaultedField = keyof typeof EVENT_POST_DEFAULTS;

type EventPostFields = Omit<Post, 'id' | DefaultedField | keyof PostKind> &
  Partial<Pick<Post, DefaultedField>> &
  PostKind;

/** The post as a signed-out viewer without a position sees it. */
export type EventPost = Pick<Post, 'id'> & EventPostFields;

export interface ServerEventPayloads {
  'post:created': EventPost;
  /** Sent after an edit. */
  'post:updated': EventPost;
  /** Sent at `starts_at` of a scheduled post. */
  'post:started': EventPost;
  /** Holds the whole post if `state` changed, so that a list can insert it. */
  'post:state': (VoteResult | EventPostFields) & { post_id: string };
  /** For an ended post, follows a `post:state` with the same `revision`. */
  'post:removed': { post_id: string; revision: number };
  /** Sent to the user's own room when their vote is stored, or deleted by an edit. */
  'vote:changed': { post_id: string; revision: number };
  /** Sent to each voter's own room with an event that can insert the post into a list. */
  'vote:exists': { post_id: string };
  'answer:created': PulseAnswer;
  'answer:removed': { answer_id: string; question_id: string };
  /** A sighting or claim is redacted. */
  'update:created': PostUpdate;
  'update:removed': { update_id: string; post_id: string };
  'question:created': PulseQuestion;
  'question:closed': { question_id: string; closes_at: string };
  'question:removed': { question_id: string };
  'city:cell': CityCell;
  /** Sent to the user's own room after a suspension, a ban or a reinstatement. */
  'user:updated': User;
  /** Sent to the user's own room when they block or unblock a user. */
  'blocks:changed': Record<string, never>;
  'notification:created': UserNotification;
}
export type ServerEventName = keyof ServerEventPayloads;

export interface ClientEvents {
  'room:join': { request: RoomRequest; response: RoomRequest };
  'room:leave': { request: RoomRequest; response: RoomRequest };
  'answer:new': { request: CreateAnswerRequest; response: PulseAnswer };
  'question:close': { request: CloseQuestionRequest; response: PulseQuestion };
}
export type ClientEventName = keyof ClientEvents;

export type Acknowledgement<Data> = { data: Data } | ErrorResponse;

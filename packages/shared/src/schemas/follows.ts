// Followed topics, places and people.

import { z } from 'zod';
import { PLACE_NAME_LENGTH } from '../limits';
import { handleSchema } from './accounts';
import { createTextSchema, idSchema } from './fields';
import { latitudeSchema, longitudeSchema } from './position';
import { categorySchema } from './postKinds';

const MIN_PLACE_RADIUS_M = 100;
export const MAX_PLACE_RADIUS_M = 10_000;

const topicTargetSchema = z.object({
  target_type: z.literal('topic'),
  topic: categorySchema,
});

export const placeTargetSchema = z.object({
  target_type: z.literal('place'),
  place_name: createTextSchema(PLACE_NAME_LENGTH),
  place_lat: latitudeSchema,
  place_lng: longitudeSchema,
  place_radius_m: z.int().min(MIN_PLACE_RADIUS_M).max(MAX_PLACE_RADIUS_M),
});

const personTargetSchema = z.object({
  target_type: z.literal('person'),
  person_id: idSchema,
});

export const followTargetSchema = z.discriminatedUnion('target_type', [
  topicTargetSchema,
  placeTargetSchema,
  personTargetSchema,
]);
export type FollowTarget = z.infer<typeof followTargetSchema>;

/** POST /follows also accepts `person_handle` instead of `person_id`. */
export const followRequestSchema = z.discriminatedUnion('target_type', [
  topicTargetSchema,
  placeTargetSchema,
  personTargetSchema
    .extend({ person_handle: handleSchema })
    .partial({ person_id: true, person_handle: true })
    .refine(request => request.person_id ?? request.person_handle, {
      path: ['person_id'],
      error: 'Expected person_id or person_handle',
    }),
]);
export type FollowRequest = z.infer<typeof followRequestSchema>;

export const followParamsSchema = z.object({ followId: idSchema });

type TopicFollow = z.infer<typeof topicTargetSchema> & { id: string };
export type PlaceFollow = z.infer<typeof placeTargetSchema> & { id: string };
type PersonFollow = z.infer<typeof personTargetSchema> & {
  id: string;
  person_handle: string;
};
export type Follow = TopicFollow | PlaceFollow | PersonFollow;

export interface FollowsResponse {
  follows: Follow[];
}

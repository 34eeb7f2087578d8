// The searches for an area's posts: the feed, the map and area alerts.

import { z } from 'zod';
import { POST_QUERY_LENGTH } from '../limits';
import type { TrustState } from '../rules/trust';
import { createTextSchema, cursorSchema } from './fields';
import { areaQuerySchema } from './position';
import { categorySchema, type Category } from './postKinds';
import type { Post } from './posts';

export const FEED_TABS = ['now', 'today', 'tomorrow'] as const;
export type FeedTab = (typeof FEED_TABS)[number];

/** `later` starts after tomorrow. `all` is every running or upcoming post. */
const searchTabSchema = z.enum([...FEED_TABS, 'later', 'all']);
export type SearchTab = z.infer<typeof searchTabSchema>;

// The server also checks that time_zone and h3_cell exist.
export const mapQuerySchema = areaQuerySchema.extend({
  tab: searchTabSchema,
  time_zone: z.string().min(1).max(64),
  category: categorySchema.optional(),
  q: createTextSchema(POST_QUERY_LENGTH).optional(),
  followed: z.stringbool().optional(),
  h3_cell: z
    .string()
    .regex(/^[0-9a-f]{15}$/)
    .optional(),
});
export type MapQuery = z.infer<typeof mapQuerySchema>;

export const feedQuerySchema = mapQuerySchema.extend({
  cursor: cursorSchema.optional(),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

export interface FeedResponse {
  posts: Post[];
  nearest_posts: Post[];
  next_cursor: string | null;
  room_ids: string[];
}

export interface MapPin {
  id: string;
  author_id: string;
  category: Category;
  state: TrustState;
  display_lat: number;
  display_lng: number;
  is_sensitive: boolean;
  h3_cell: string;
  starts_at: string;
  ends_at: string;
  revision: number;
}

export interface MapResponse {
  pins: MapPin[];
  is_truncated: boolean;
  room_ids: string[];
}

export type AlertPost = MapPin & Pick<Post, 'title' | 'created_at'>;

/** GET /alerts */
export interface AlertsResponse {
  /** Safety posts, then posts of followed topics; each nearest first. */
  posts: AlertPost[];
  /** The categories that have more posts in the area than `posts` holds. */
  truncated_categories: Category[];
  room_ids: string[];
}

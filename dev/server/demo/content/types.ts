// The shapes in which demo content is written. Times are relative to the refresh.

import type {
  AutoFlagReason,
  CloseReason,
  HiddenBy,
  Position,
  PostKind,
  PrivateUpdateType,
  ReportReason,
} from '@hereabouts/shared';
import type { DemoHandle } from './users';

export type Schedule =
  | { startedHoursAgo: number; durationHours: number }
  /** Starts sooner when that is needed to start before local midnight. */
  | { startsInHours: number; durationHours: number }
  | { tomorrowAtHour: number; durationHours: number }
  | { startsInDays: number; atHour: number; durationHours: number };

export interface DemoContent {
  author: DemoHandle;
  /** One report for each entry. */
  reportReasons?: ReportReason[];
  /** Neighbors by default. */
  reporters?: readonly DemoHandle[];
  autoFlagReason?: AutoFlagReason;
  hiddenBy?: HiddenBy;
}

export type PostText = PostKind & { title: string; body: string };

export type DemoPost = DemoContent &
  PostText & {
    position: Position;
    schedule: Schedule;
    confirmCount?: number;
    disputeCount?: number;
    /** Neighbors by default. */
    voters?: readonly DemoHandle[];
    illustrations?: string[];
    closeReason?: CloseReason;
    /** Oldest first. */
    updates?: DemoUpdate[];
  };

export interface DemoAnswer extends DemoContent {
  text: string;
  ageMinutes: number;
}

export interface DemoUpdate extends DemoAnswer {
  type?: PrivateUpdateType;
  seenPosition?: Position;
  contactText?: string;
}

export interface DemoQuestion extends DemoAnswer {
  position: Position;
  lifetimeHours: number;
  answers: DemoAnswer[];
}

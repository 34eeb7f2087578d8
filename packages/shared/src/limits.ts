// Limits that the app and the server both enforce. Text lengths are in Unicode
// code points.

export interface LengthRange {
  min: number;
  max: number;
}

export const TITLE_LENGTH: LengthRange = { min: 3, max: 80 };
export const BODY_LENGTH: LengthRange = { min: 0, max: 500 };
export const DETAIL_TEXT_LENGTH: LengthRange = { min: 0, max: 60 };
export const QUESTION_LENGTH: LengthRange = { min: 5, max: 140 };
export const ANSWER_LENGTH: LengthRange = { min: 1, max: 280 };
export const UPDATE_LENGTH: LengthRange = { min: 1, max: 280 };
export const HANDLE_LENGTH: LengthRange = { min: 3, max: 20 };
export const PLACE_NAME_LENGTH: LengthRange = { min: 1, max: 60 };
export const POST_QUERY_LENGTH: LengthRange = { min: 0, max: 100 };
export const PLACE_QUERY_LENGTH: LengthRange = { min: 1, max: 100 };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const DEFAULT_POST_DURATION_MS = 3 * HOUR_MS;
export const MAX_POST_DURATION_MS = 7 * DAY_MS;
export const MAX_POST_LEAD_TIME_MS = 7 * DAY_MS;
export const EDIT_WINDOW_MS = 30 * MINUTE_MS;
export const VOTE_RENEWAL_INTERVAL_MS = 10 * MINUTE_MS;
/** After this, an ended post is private and its sightings are erased. */
export const POST_ARCHIVE_DELAY_DAYS = 30;

export const VOTE_RADIUS_M = 2_000;
export const QUESTION_RADIUS_M = 1_000;
/** Covers any resolution-8 H3 cell from its center. */
export const SENSITIVE_AREA_RADIUS_M = 600;
/** The maximum distance from a position to the center of the town that names it. */
export const GEOCODE_RADIUS_M = 40_000;
export const MAX_POSITION_AGE_MS = MINUTE_MS;
export const MAX_POSITION_ACCURACY_M = 1_000;

export const MAX_PHOTOS_PER_POST = 4;
export const MAX_PHOTO_EDGE_PX = 2_048;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;

export const SIGN_IN_CODE_LENGTH = 6;
export const SESSION_IDLE_TIMEOUT_DAYS = 180;
export const MAX_OPEN_QUESTIONS = 3;
export const SUSPENSION_DAYS = 30;
export const MAX_FOLLOWS = 500;
export const MAX_BLOCKS = 500;
export const MAX_ROOMS_PER_SOCKET = 100;
export const MAX_MESSAGE_BYTES = 32 * 1024;
export const PAGE_SIZE = 30;
export const MAX_MAP_PINS = 2_000;

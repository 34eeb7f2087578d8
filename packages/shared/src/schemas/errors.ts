// The error body of every failed request and socket event.

export const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_code: 400,
  unauthenticated: 401,
  forbidden: 403,
  handle_required: 403,
  disposable_email: 403,
  account_frozen: 403,
  account_suspended: 403,
  account_banned: 403,
  edit_window_closed: 403,
  vote_distance_exceeded: 403,
  self_vote_forbidden: 403,
  answer_distance_exceeded: 403,
  update_distance_exceeded: 403,
  not_found: 404,
  id_conflict: 409,
  handle_taken: 409,
  version_conflict: 409,
  post_expired: 409,
  question_closed: 409,
  open_question_limit_exceeded: 409,
  follow_limit_exceeded: 409,
  block_limit_exceeded: 409,
  room_limit_exceeded: 409,
  payload_too_large: 413,
  photo_not_passed: 422,
  photo_requires_face_blur: 422,
  rate_limited: 429,
  report_limit_exceeded: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

interface ErrorBody {
  code: ErrorCode;
  message: string;
  /** Messages by field path, such as `details.pet_name`. */
  fields?: Record<string, string>;
}

export interface ErrorResponse {
  error: ErrorBody;
}

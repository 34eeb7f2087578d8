// The range from which a user may vote on a post or write an update on it.

import {
  calculateDistanceM,
  getDisplayPosition,
  VOTE_RADIUS_M,
  type ErrorCode,
  type Position,
} from '@hereabouts/shared';
import { ApiError } from '../errors/ApiError';
import { getCellVertices } from '../places/cells';
import type { PostRow } from '../posts/postChanges';

// A test of a sensitive post's exact position would allow trilateration. A
// position in range of every vertex of the cell is in range of any point in it.
export function assertInVotingRange(
  post: PostRow,
  position: Position,
  errorCode: ErrorCode
): void {
  const points = post.is_sensitive
    ? getCellVertices(post.h3_cell)
    : [getDisplayPosition(post)];
  if (
    points.some(point => calculateDistanceM(position, point) > VOTE_RADIUS_M)
  ) {
    throw new ApiError(
      errorCode,
      `lat and lng must be within ${VOTE_RADIUS_M} m of the post`
    );
  }
}

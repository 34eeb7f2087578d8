// A Skeleton with the layout of post cards.

import { Skeleton, type SkeletonBar } from '../common/Skeleton';

const POST_CARD_BARS: SkeletonBar[] = [
  { width: '35%', height: 28 },
  { width: '80%', height: 18 },
  { width: '55%', height: 14 },
  { width: '100%', height: 44 },
];

export function PostSkeleton({ cardCount }: { cardCount?: number }) {
  return <Skeleton cardCount={cardCount} bars={POST_CARD_BARS} />;
}

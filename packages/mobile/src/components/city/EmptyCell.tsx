// The feed's empty state for a City pulse cell: its posts have ended, or are in
// another tab or filter.

import type { Position } from '@hereabouts/shared';
import Hexagon from 'lucide-react-native/icons/hexagon';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { formatCount } from '../../helpers/format/formatText';
import { findFirstTab } from '../../helpers/map/cityCells';
import { useCellQueries } from '../../hooks/city/useCity';
import { useClock } from '../../hooks/useClock';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QueryFallback } from '../common/QueryFallback';
import { PostSkeleton } from '../post/PostSkeleton';

interface EmptyCellProps {
  h3Cell: string;
  center: Position;
}

function describeEndedPosts(postCount: number): string {
  if (postCount === 0) return 'Nothing was posted here in the last 24 hours.';
  return postCount === 1
    ? 'There was 1 post here in the last 24 hours. It has ended.'
    : `There were ${formatCount(postCount, 'post')} here in the last 24 hours. They have ended.`;
}

export function EmptyCell({ h3Cell, center }: EmptyCellProps) {
  const { updateFilters } = useFeedFilters();
  const { now } = useClock();
  const { pinsQuery, cityQuery } = useCellQueries(h3Cell, center);
  const pins = pinsQuery.data;
  const city = cityQuery.data;
  if (!pins || !city)
    return (
      <QueryFallback
        query={pins ? cityQuery : pinsQuery}
        skeleton={<PostSkeleton />}
      />
    );

  const cell = city.cells.find(({ h3_cell }) => h3_cell === h3Cell);
  const message = findFirstTab(pins, now)
    ? 'The posts here are for another time, or under another filter.'
    : describeEndedPosts(cell?.post_count ?? 0);

  return (
    <EmptyState
      icon={Hexagon}
      title="Nothing on in this area"
      message={message}
    >
      <Button
        label="Show all nearby"
        size="small"
        onPress={() => updateFilters({ cell: null })}
      />
    </EmptyState>
  );
}

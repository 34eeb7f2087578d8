// The cells of City pulse as a list, busiest first. Screen readers cannot reach
// a polygon on Google Maps.

import type { CityCell } from '@hereabouts/shared';
import Hexagon from 'lucide-react-native/icons/hexagon';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../helpers/format/formatText';
import { calculateCellCenter } from '../../helpers/map/cityCells';
import { useDescribePosition } from '../../hooks/map/useDescribePosition';
import { Button } from '../common/Button';
import { LinkRow } from '../common/LinkRow';
import { Sheet } from '../common/Sheet';

interface AreaListSheetProps {
  cells: CityCell[];
  onCellPress: (cell: CityCell) => void;
  onClose: () => void;
}

const FIRST_PAGE_SIZE = 6;
const PAGE_SIZE = 30;

export function AreaListSheet({
  cells,
  onCellPress,
  onClose,
}: AreaListSheetProps) {
  const describePosition = useDescribePosition();
  const [rowCount, setRowCount] = useState(FIRST_PAGE_SIZE);
  // Sorted once, so that an event moves no row while the sheet is open.
  const [sortedCells] = useState(() =>
    [...cells].sort((first, second) => second.post_count - first.post_count)
  );

  return (
    <Sheet title="Busiest areas" onClose={onClose}>
      <View style={styles.rows}>
        {sortedCells.slice(0, rowCount).map(cell => (
          <LinkRow
            key={cell.h3_cell}
            icon={Hexagon}
            title={formatCount(cell.post_count, 'post')}
            subtitle={describePosition(calculateCellCenter(cell))}
            onPress={() => {
              onClose();
              onCellPress(cell);
            }}
          />
        ))}
      </View>
      {rowCount < sortedCells.length && (
        <Button
          label="Show more areas"
          variant="secondary"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      <Button label="Close" variant="neutral" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Cancels the rows' own padding, so that they align with the title.
  rows: { marginHorizontal: -14 },
});

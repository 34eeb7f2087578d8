// Now, Today and Tomorrow.

import type { StyleProp, ViewStyle } from 'react-native';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { SegmentedControl } from '../common/SegmentedControl';

const TAB_OPTIONS = [
  { value: 'now', label: 'Now' },
  { value: 'today', label: 'Today' },
  { value: 'tomorrow', label: 'Tomorrow' },
] as const;

export function FeedTabs({ style }: { style?: StyleProp<ViewStyle> }) {
  const { filters, updateFilters } = useFeedFilters();

  return (
    <SegmentedControl
      options={TAB_OPTIONS}
      selectedValue={filters.tab}
      onChange={tab => updateFilters({ tab })}
      style={style}
    />
  );
}

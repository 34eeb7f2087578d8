// The Map tab's sheet, under its round buttons: the selection, or else the summary.

import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import X from 'lucide-react-native/icons/x';
import { useSearchArea } from '../../../context/SearchAreaContext';
import type { PostMap } from '../../../hooks/map/usePostMap';
import { RoundButton } from '../../common/RoundButton';
import type { SheetFrame } from './DockedSheet';
import { SelectionSheet } from './SelectionSheet';
import { SummarySheet } from './SummarySheet';

interface MapSheetProps extends Pick<
  SheetFrame,
  'availableHeight' | 'onHeightChange'
> {
  map: PostMap;
}

export function MapSheet({ map, ...frameProps }: MapSheetProps) {
  const { isManual } = useSearchArea();
  const hasSelection = map.selectedIds.size > 0;

  const frame: SheetFrame = {
    ...frameProps,
    isExpanded: map.isSheetExpanded,
    onExpandedChange: map.setIsSheetExpanded,
    buttons: (
      <>
        <RoundButton
          icon={isManual ? Locate : LocateFixed}
          accessibilityLabel="Go to my location"
          variant="floating"
          color="primary"
          isDisabled={map.isLocating}
          onPress={map.returnToUser}
        />
        {hasSelection && (
          <RoundButton
            icon={X}
            accessibilityLabel="Close"
            variant="floating"
            onPress={map.showSummary}
          />
        )}
      </>
    ),
  };

  return hasSelection ? (
    <SelectionSheet map={map} frame={frame} />
  ) : (
    <SummarySheet map={map} frame={frame} />
  );
}

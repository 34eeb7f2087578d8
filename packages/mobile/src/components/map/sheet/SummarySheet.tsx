// The sheet while nothing is selected: a summary that is also the map's legend,
// and that expands into the list.

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { View } from 'react-native';
import { useDistanceFormat } from '../../../context/PreferencesContext';
import { useSearchArea } from '../../../context/SearchAreaContext';
import { describeTrustMix } from '../../../helpers/map/describePins';
import { formatCount } from '../../../helpers/format/formatText';
import type { PostMap } from '../../../hooks/map/usePostMap';
import { useMeasuredHeight } from '../../../hooks/useMeasuredHeight';
import { DockedSheet, type SheetFrame } from './DockedSheet';
import { MapNotice } from './MapNotice';
import { MapStatus } from './MapStatus';
import { NearbyList } from './NearbyList';
import { SheetToggle } from './SheetToggle';
import { TrustLegend } from './TrustLegend';

interface SummarySheetProps {
  map: PostMap;
  frame: SheetFrame;
}

const ESTIMATED_SUMMARY_HEIGHT = 66;

export function SummarySheet({ map, frame }: SummarySheetProps) {
  const { center, radiusKm } = useSearchArea();
  const { formatRadius } = useDistanceFormat();
  const [peekHeight, measurePeek] = useMeasuredHeight(ESTIMATED_SUMMARY_HEIGHT);
  const [isRaised, setIsRaised] = useState(false);
  const pins = map.areaPins;
  // Until the response, the store may hold only the posts of the feed's first page.
  const isCountKnown = !map.query.isLoading || map.savedAtMs !== null;
  const hasPosts = center !== null && isCountKnown && pins.length > 0;
  const postCount = formatCount(pins.length, 'post');
  const title = map.isTruncated
    ? `Nearest ${postCount}`
    : `${postCount} within ${formatRadius(radiusKm * 1_000)}`;

  return (
    <DockedSheet
      {...frame}
      peekHeight={peekHeight}
      isExpandable={hasPosts}
      onRaisedChange={setIsRaised}
    >
      {hasPosts ? (
        <>
          <View onLayout={measurePeek}>
            <SheetToggle
              frame={frame}
              title={title}
              accessibilityLabel={`${title}: ${describeTrustMix(pins)}`}
            >
              <TrustLegend pins={pins} />
            </SheetToggle>
            <MapNotice map={map} />
          </View>
          {(frame.isExpanded || isRaised) && <NearbyList />}
        </>
      ) : (
        <BottomSheetScrollView>
          <View onLayout={measurePeek}>
            <MapNotice map={map} />
            <MapStatus query={map.query} />
          </View>
        </BottomSheetScrollView>
      )}
    </DockedSheet>
  );
}

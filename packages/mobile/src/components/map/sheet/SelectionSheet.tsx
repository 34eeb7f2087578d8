// The selected post's card, or the list of the posts that share a marker.

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../helpers/format/formatText';
import type { PostMap } from '../../../hooks/map/usePostMap';
import { useMeasuredHeight } from '../../../hooks/useMeasuredHeight';
import { SPACING } from '../../../theme/metrics';
import { DockedSheet, type SheetFrame } from './DockedSheet';
import { MapNotice } from './MapNotice';
import { PinCard } from './PinCard';
import { SheetList } from './SheetList';
import { SheetToggle } from './SheetToggle';

interface SelectionSheetProps {
  map: PostMap;
  frame: SheetFrame;
}

const SELECTED_PIN_CLEARANCE = 88;
const ESTIMATED_CARD_HEIGHT = 176;
/** The heading, one card and the top of the next. */
const LIST_PEEK_HEIGHT = 320;

export function SelectionSheet({ map, frame }: SelectionSheetProps) {
  const [cardHeight, measureCard] = useMeasuredHeight(ESTIMATED_CARD_HEIGHT);
  const postIds = [...map.selectedIds];
  const singlePostId = postIds.length === 1 ? postIds[0] : undefined;
  const isArea = map.pins.every(
    pin => pin.is_sensitive || !map.selectedIds.has(pin.id)
  );
  const title = `${formatCount(postIds.length, 'post')} ${isArea ? 'in this area' : 'at this spot'}`;

  return (
    <DockedSheet
      {...frame}
      peekHeight={singlePostId ? cardHeight : LIST_PEEK_HEIGHT}
      reservedMapHeight={SELECTED_PIN_CLEARANCE}
      isExpandable={!singlePostId}
      onClose={map.showSummary}
    >
      {singlePostId ? (
        <BottomSheetScrollView testID="map-card">
          <View onLayout={measureCard}>
            <MapNotice map={map} />
            <View style={styles.card}>
              <PinCard key={singlePostId} postId={singlePostId} />
            </View>
          </View>
        </BottomSheetScrollView>
      ) : (
        <>
          <SheetToggle frame={frame} title={title} />
          <MapNotice map={map} />
          <SheetList
            key={postIds[0]}
            items={postIds}
            keyExtractor={postId => postId}
            renderPost={postId => <PinCard postId={postId} />}
          />
        </>
      )}
    </DockedSheet>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingBottom: 14 },
});

// A sheet over the bottom of a map. At every height it leaves a strip of the map
// free, and it reports that height for the map's padding.

import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { SheetBackground } from './SheetBackground';
import { HANDLE_HEIGHT, SheetHandle } from './SheetHandle';

/** The props that do not depend on the sheet's content. */
export interface SheetFrame {
  /** From the bottom of the map to the controls over its top. */
  availableHeight: number;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onHeightChange: (height: number) => void;
  /** Round buttons that move with the sheet's top edge. */
  buttons: ReactNode;
}

interface DockedSheetProps extends SheetFrame {
  /** How much of `children` shows while the sheet is collapsed. */
  peekHeight: number;
  /** How much of the map must stay free while the sheet is collapsed. */
  reservedMapHeight?: number;
  isExpandable: boolean;
  /** Reports whether more than `peekHeight` shows, also during a drag. */
  onRaisedChange?: (isRaised: boolean) => void;
  /** With it, a swipe down closes the sheet. */
  onClose?: () => void;
  children: ReactNode;
}

/** Fits Google's logo and the buttons. */
const MIN_MAP_HEIGHT = MIN_TOUCH_SIZE + SPACING.md;

export function DockedSheet({
  availableHeight,
  isExpanded,
  onExpandedChange,
  onHeightChange,
  buttons,
  peekHeight,
  reservedMapHeight = MIN_MAP_HEIGHT,
  isExpandable,
  onRaisedChange,
  onClose,
  children,
}: DockedSheetProps) {
  const collapsedHeight = Math.min(
    HANDLE_HEIGHT + peekHeight,
    Math.max(HANDLE_HEIGHT, availableHeight - reservedMapHeight)
  );
  const expandedHeight = Math.max(
    collapsedHeight,
    availableHeight - MIN_MAP_HEIGHT
  );
  const snapPoints = useMemo(
    () =>
      isExpandable || isExpanded
        ? [collapsedHeight, expandedHeight]
        : [collapsedHeight],
    [collapsedHeight, expandedHeight, isExpandable, isExpanded]
  );
  const height = isExpanded ? expandedHeight : collapsedHeight;
  useEffect(() => onHeightChange(height), [height, onHeightChange]);

  const animatedIndex = useSharedValue(-1);
  useAnimatedReaction(
    () => animatedIndex.get() > 0,
    (isRaised, wasRaised) => {
      if (onRaisedChange && isRaised !== wasRaised)
        scheduleOnRN(onRaisedChange, isRaised);
    }
  );

  const animatedPosition = useSharedValue(0);
  const buttonsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: animatedPosition.get() }],
  }));

  return (
    <>
      <Animated.View style={[styles.buttons, buttonsStyle]}>
        {buttons}
      </Animated.View>
      <BottomSheet
        accessible={false}
        index={isExpanded ? 1 : 0}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enableOverDrag={false}
        enablePanDownToClose={onClose !== undefined}
        animatedIndex={animatedIndex}
        animatedPosition={animatedPosition}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={index => onExpandedChange(index === 1)}
        onClose={onClose}
      >
        {children}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    top: -MIN_MAP_HEIGHT,
    right: SPACING.lg,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
});

// A horizontal pager of photos with a page counter.

import type { Photo } from '@hereabouts/shared';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';

interface PhotoPagerProps {
  photos: Photo[];
  height: number;
  initialIndex?: number;
  isScrollEnabled?: boolean;
  bottomInset?: number;
  renderPhoto: (photo: Photo, index: number) => ReactElement;
}

export function PhotoPager({
  photos,
  height,
  initialIndex = 0,
  isScrollEnabled = true,
  bottomInset = 0,
  renderPhoto,
}: PhotoPagerProps) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(initialIndex);

  return (
    <View style={{ height }}>
      <FlatList
        horizontal
        pagingEnabled
        scrollEnabled={isScrollEnabled}
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={initialIndex}
        getItemLayout={(_photos, index) => ({
          index,
          length: width,
          offset: index * width,
        })}
        onScroll={event =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <View style={{ width, height }}>{renderPhoto(item, index)}</View>
        )}
      />
      {photos.length > 1 && (
        <View
          style={[
            styles.counter,
            { bottom: bottomInset + SPACING.md, backgroundColor: colors.scrim },
          ]}
        >
          <AppText variant="badge" color="white" isCompact>
            {pageIndex + 1} of {photos.length}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    right: SPACING.lg,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});

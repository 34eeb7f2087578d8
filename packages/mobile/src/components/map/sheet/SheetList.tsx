// A list of posts inside the map's sheet. It scrolls once the sheet is expanded.

import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View, type FlatListProps } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { SPACING } from '../../../theme/metrics';

interface SheetListProps<Item> extends Pick<
  FlatListProps<Item>,
  'keyExtractor' | 'onEndReached' | 'ListFooterComponent'
> {
  items: Item[];
  renderPost: (item: Item) => ReactElement;
}

export function SheetList<Item>({
  items,
  renderPost,
  ...listProps
}: SheetListProps<Item>) {
  const { colors } = useTheme();

  return (
    <BottomSheetFlatList
      testID="map-list"
      style={[styles.list, { borderColor: colors.border }]}
      data={items}
      // A row may fetch its post, so few are mounted ahead.
      initialNumToRender={4}
      windowSize={5}
      renderItem={({ item }) => (
        <View style={[styles.row, { borderColor: colors.border }]}>
          {renderPost(item)}
        </View>
      )}
      ListFooterComponentStyle={styles.footer}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { borderTopWidth: 1 },
  row: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderBottomWidth: 1,
  },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

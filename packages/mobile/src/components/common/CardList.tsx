// A FlashList of cards with standard padding, pull to refresh and paging.

import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useNextPage, type Paging } from '../../hooks/useNextPage';
import { SPACING } from '../../theme/metrics';
import { PagingFooter } from './PagingFooter';

interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'onLoad'
  | 'onScroll'
  | 'testID'
> {
  ref?: Ref<FlashListRef<Item>>;
  isRefreshing: boolean;
  onRefresh: () => void;
  /** An infinite query, whose next page loads at the end of the list. */
  paging?: Paging;
  bottomPadding?: number;
}

function CardGap() {
  return <View style={styles.gap} />;
}

export function CardList<Item>({
  isRefreshing,
  onRefresh,
  paging,
  bottomPadding = SPACING.lg,
  ...listProps
}: CardListProps<Item>) {
  const { colors } = useTheme();

  const loadNextPage = useNextPage(paging);

  return (
    <FlashList
      // The default would insert a new first card above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        ...styles.content,
        paddingBottom: bottomPadding,
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={CardGap}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.secondaryText}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={paging && <PagingFooter paging={paging} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  gap: { height: 10 },
});

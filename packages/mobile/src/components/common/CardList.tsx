// A recycling list of cards with the app's margins and refresh spinner.

import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { FetchStatus } from '@tanstack/react-query';
import type { Ref } from 'react';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useQueuedFetch } from '../../hooks/useQueuedFetch';
import { SPACING } from '../../theme/metrics';
import { Button } from './Button';

interface Paging {
  fetchStatus: FetchStatus;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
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

  // FlashList reports the end again after each render, so a failed page waits
  // for its button.
  const queueNextPage = useQueuedFetch(paging?.fetchStatus ?? 'idle', () => {
    if (paging?.hasNextPage && !paging.isFetchNextPageError)
      void paging.fetchNextPage();
  });

  return (
    <FlashList
      // The default would keep a new first card out of sight, above the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        ...styles.content,
        paddingBottom: bottomPadding,
      }}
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
      onEndReached={paging?.isFetchingNextPage ? undefined : queueNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={
        <View style={styles.footer}>
          {paging?.isFetchingNextPage && (
            <ActivityIndicator
              aria-label="Loading more"
              color={colors.secondaryText}
            />
          )}
          {paging?.isFetchNextPageError && !paging.isFetchingNextPage && (
            <Button
              label="Load more"
              variant="text"
              size="small"
              onPress={() => void paging.fetchNextPage()}
            />
          )}
        </View>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  gap: { height: 10 },
  footer: { paddingTop: SPACING.sm },
});

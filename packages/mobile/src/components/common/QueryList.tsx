// A query's items as a list of cards, with its loading, empty, offline and
// error states.

import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { SPACING } from '../../theme/metrics';
import { CardList } from './CardList';
import { QueryFallback } from './QueryFallback';
import { Skeleton } from './Skeleton';
import { StaleDataNotice } from './StaleDataNotice';

interface QueryListProps<Item> extends Pick<
  ComponentProps<typeof CardList<Item>>,
  'ref' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'paging'
> {
  query: {
    error: Error | null;
    isError: boolean;
    refetch: () => Promise<unknown>;
  };
  /** Undefined until the query has data. */
  items: Item[] | undefined;
  emptyState: ReactElement;
  skeleton?: ReactElement;
  header?: ReactNode;
  /** The pull-to-refresh handler. Defaults to `query.refetch`. */
  onRefresh?: () => Promise<unknown>;
}

export function QueryList<Item>({
  query,
  items,
  emptyState,
  skeleton = <Skeleton />,
  header,
  onRefresh = query.refetch,
  ...listProps
}: QueryListProps<Item>) {
  const insets = useSafeAreaInsets();
  const { isRefreshing, startRefresh } = usePullToRefresh(onRefresh);

  return (
    <CardList
      data={items}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {items ? (
            <StaleDataNotice query={query} />
          ) : (
            <QueryFallback query={query} skeleton={skeleton} />
          )}
          {items?.length === 0 && emptyState}
        </View>
      }
      isRefreshing={isRefreshing}
      onRefresh={startRefresh}
      bottomPadding={insets.bottom + SPACING.lg}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: 10 },
});

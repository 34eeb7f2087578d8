// A paged list's footer: a spinner while a page loads, or a retry button after
// an error.

import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { Paging } from '../../hooks/useNextPage';
import { SPACING } from '../../theme/metrics';
import { Button } from './Button';

export function PagingFooter({ paging }: { paging: Paging }) {
  const { colors } = useTheme();

  return (
    <View style={styles.footer}>
      {paging.isFetchingNextPage && (
        <ActivityIndicator
          aria-label="Loading more"
          color={colors.secondaryText}
        />
      )}
      {paging.isFetchNextPageError && !paging.isFetchingNextPage && (
        <Button
          label="Load more"
          variant="text"
          size="small"
          onPress={() => void paging.fetchNextPage()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.sm },
});

// The loading, error and not-found screen of a post or a question.

import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { hasErrorCode } from '../../helpers/errors/RequestError';
import { SPACING } from '../../theme/metrics';
import { EmptyState } from './EmptyState';
import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface ContentFallbackProps extends ComponentProps<typeof QueryFallback> {
  title: 'Post' | 'Question';
}

export function ContentFallback({
  title,
  query,
  skeleton,
}: ContentFallbackProps) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollView contentContainerStyle={styles.content}>
        {hasErrorCode(query.error, 'not_found') ? (
          <EmptyState
            icon={CircleOff}
            tone="unverified"
            title={`This ${title.toLowerCase()} is no longer available`}
            message="It was deleted or taken down."
          />
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
});

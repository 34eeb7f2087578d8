// The Account review screen: an account's overview, history, content and actions.

import CircleOff from 'lucide-react-native/icons/circle-off';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { PageLayout } from '../../components/common/PageLayout';
import { QueryFallback } from '../../components/common/QueryFallback';
import { QueryList } from '../../components/common/QueryList';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { Skeleton } from '../../components/common/Skeleton';
import { AccountActionBar } from '../../components/moderation/AccountActionBar';
import { AccountHistory } from '../../components/moderation/AccountHistory';
import { AccountOverview } from '../../components/moderation/AccountOverview';
import { ModeratorScreen } from '../../components/moderation/ModeratorScreen';
import { QueueItemCard } from '../../components/moderation/QueueItemCard';
import { hasErrorCode } from '../../helpers/errors/RequestError';
import { useAccountReview } from '../../hooks/moderation/useModeration';
import type { StackScreenProps } from '../../navigation/types';

const TITLE = 'Account review';

export function AccountReviewScreen({
  route,
}: StackScreenProps<'AccountReview'>) {
  const { accountQuery, contentQuery } = useAccountReview(route.params.userId);
  const { data: account, error } = accountQuery;
  const isDeleted = hasErrorCode(error, 'not_found');

  if (!account || isDeleted)
    return (
      <ModeratorScreen title={TITLE} error={error}>
        <PageLayout>
          {isDeleted ? (
            <EmptyState
              icon={CircleOff}
              tone="unverified"
              title="This account was deleted"
              message="Its content, votes and reports are gone."
            />
          ) : (
            <QueryFallback query={accountQuery} skeleton={<Skeleton />} />
          )}
        </PageLayout>
      </ModeratorScreen>
    );

  return (
    <ModeratorScreen title={TITLE} error={error}>
      <QueryList
        query={contentQuery}
        paging={contentQuery}
        items={contentQuery.data?.pages.flatMap(page => page.items)}
        renderItem={({ item }) => <QueueItemCard item={item} />}
        keyExtractor={item => `${item.target_type}/${item.target_id}`}
        onRefresh={() =>
          Promise.all([accountQuery.refetch(), contentQuery.refetch()])
        }
        header={
          <View style={styles.header}>
            <AccountOverview account={account} />
            <AccountHistory account={account} />
            <Section title={`What they wrote (${account.content_count})`} />
          </View>
        }
        emptyState={
          <RowGroup>
            <Row title="Nothing so far" titleColor="secondaryText" />
          </RowGroup>
        }
      />
      <AccountActionBar account={account} />
    </ModeratorScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 20, marginBottom: -2 },
});

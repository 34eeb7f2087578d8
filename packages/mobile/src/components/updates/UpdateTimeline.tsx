// PostDetail's Updates section: UpdateComposer, then the updates, newest first.

import { isTrustState, type Post } from '@hereabouts/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useMemberAction } from '../../context/MemberActionContext';
import { useSession } from '../../context/SessionContext';
import { useRestriction } from '../../hooks/moderation/useRestriction';
import { useUpdates } from '../../hooks/updates/useUpdates';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { LinkRow } from '../common/LinkRow';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { UpdateComposer } from './UpdateComposer';
import { UpdateRow } from './UpdateRow';

const COLLAPSED_UPDATE_COUNT = 4;

function UpdateList({ post }: { post: Post }) {
  const { query, updates } = useUpdates(post);
  const [isExpanded, setIsExpanded] = useState(false);

  if (updates ? updates.length === 0 : post.update_count === 0) {
    return (
      <AppText variant="secondary" color="secondaryText">
        No updates yet.
      </AppText>
    );
  }
  if (!updates) {
    return query.isFetching ? (
      <ActivityIndicator aria-label="Loading updates" />
    ) : (
      <Notice
        icon={CircleAlert}
        message="Couldn’t load the updates"
        action={{ label: 'Retry', onPress: () => void query.refetch() }}
      />
    );
  }

  const visibleUpdates = isExpanded
    ? updates
    : updates.slice(0, COLLAPSED_UPDATE_COUNT);
  return (
    <>
      {visibleUpdates.map((update, index) => (
        <UpdateRow
          key={update.id}
          update={update}
          postAuthorId={post.author.id}
          isLast={index === visibleUpdates.length - 1}
        />
      ))}
      {(visibleUpdates.length < updates.length || query.hasNextPage) && (
        <Button
          label="Show earlier updates"
          variant="neutral"
          size="small"
          style={styles.moreButton}
          isLoading={query.isFetchingNextPage}
          onPress={() =>
            isExpanded ? void query.fetchNextPage() : setIsExpanded(true)
          }
        />
      )}
    </>
  );
}

export function UpdateTimeline({ post }: { post: Post }) {
  const isMember = Boolean(useSession().user?.handle);
  const { runAsMember } = useMemberAction();
  const restriction = useRestriction();
  const isLive = isTrustState(post.state);
  if (!isLive && post.update_count === 0) return null;

  return (
    <Section
      title="Updates"
      footnote="From the author and people nearby. Votes don’t vouch for them."
    >
      <RowGroup>
        {isLive && isMember && !restriction && <UpdateComposer post={post} />}
        {isLive && restriction && (
          <Row title={restriction.title} subtitle="You can’t add updates." />
        )}
        {isLive && !isMember && (
          <LinkRow
            icon={MessageCircle}
            title="Sign in to add an update"
            onPress={runAsMember}
          />
        )}
        <View style={styles.list}>
          <UpdateList post={post} />
        </View>
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { padding: 14 },
  moreButton: { marginTop: SPACING.md },
});

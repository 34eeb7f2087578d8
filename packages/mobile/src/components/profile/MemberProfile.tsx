// The Profile tab's content for a member: IdentityCard, links and own content.

import type { OwnAnswer, Post, PulseQuestion, User } from '@hereabouts/shared';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  useOwnContent,
  useProfileRefresh,
  type OwnContentType,
} from '../../hooks/profile/useProfile';
import { SPACING } from '../../theme/metrics';
import { QueryList } from '../common/QueryList';
import { SegmentedControl } from '../common/SegmentedControl';
import { RestrictionNotice } from '../moderation/RestrictionNotice';
import { PostCard } from '../post/PostCard';
import { PostSkeleton } from '../post/PostSkeleton';
import { EmptyOwnContent } from './EmptyOwnContent';
import { IdentityCard } from './IdentityCard';
import { OwnAnswerCard } from './OwnAnswerCard';
import { OwnQuestionCard } from './OwnQuestionCard';
import { ProfileLinks } from './ProfileLinks';

interface MemberProfileProps {
  user: User;
  handle: string;
}

type OwnItem = Post | PulseQuestion | OwnAnswer;

const CONTENT_OPTIONS = [
  { value: 'posts', label: 'Posts' },
  { value: 'questions', label: 'Questions' },
  { value: 'answers', label: 'Answers' },
] as const;

function renderItem({ item }: { item: OwnItem }) {
  if ('question_id' in item) return <OwnAnswerCard answer={item} />;
  if ('closes_at' in item) return <OwnQuestionCard question={item} />;
  return <PostCard postId={item.id} />;
}

export function MemberProfile({ user, handle }: MemberProfileProps) {
  const [contentType, setContentType] = useState<OwnContentType>('posts');
  const { query, items } = useOwnContent(user.id, contentType);
  const refreshProfile = useProfileRefresh();
  const listRef = useRef<FlashListRef<OwnItem>>(null);
  useScrollToTop(listRef);

  return (
    <QueryList<OwnItem>
      ref={listRef}
      query={query}
      paging={query}
      items={items}
      renderItem={renderItem}
      keyExtractor={item => item.id}
      onRefresh={refreshProfile}
      skeleton={<PostSkeleton cardCount={2} />}
      emptyState={<EmptyOwnContent contentType={contentType} />}
      header={
        <>
          <RestrictionNotice />
          <IdentityCard user={user} handle={handle} />
          <ProfileLinks isModerator={user.role === 'moderator'} />
          <SegmentedControl
            options={CONTENT_OPTIONS}
            selectedValue={contentType}
            onChange={setContentType}
            style={styles.tabs}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  tabs: { marginTop: SPACING.sm },
});

// PostDetail's bottom bar: VoteButtons, or AuthorActions for the author.

import { getKindTexts, isTrustState, type Post } from '@hereabouts/shared';
import { StyleSheet } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { AppText } from '../common/AppText';
import { BottomBar } from '../common/BottomBar';
import { VoteButtons } from '../post/VoteButtons';
import { AuthorActions } from './AuthorActions';

const CLOSED_VOTE_TEXTS = {
  expired: 'Voting has ended',
  hidden: 'Voting is paused while this is hidden',
};

export function PostActionBar({ post }: { post: Post }) {
  const isOwnPost = useSession().user?.id === post.author.id;

  if (isOwnPost) {
    return (
      <BottomBar>
        <AuthorActions post={post} />
      </BottomBar>
    );
  }

  return (
    <BottomBar>
      <AppText variant="label" isCompact style={styles.prompt}>
        {isTrustState(post.state)
          ? getKindTexts(post).votePrompt
          : CLOSED_VOTE_TEXTS[post.state]}
      </AppText>
      <VoteButtons post={post} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  prompt: { textAlign: 'center' },
});

// A post's vote buttons, or only its counts if the viewer cannot vote.

import {
  calculateDistanceM,
  getDisplayPosition,
  getKindTexts,
  isTrustState,
  VOTE_RADIUS_M,
  type Post,
} from '@hereabouts/shared';
import { StyleSheet, View } from 'react-native';
import {
  RECENTER_DISTANCE_M,
  useDeviceCenter,
} from '../../context/LocationContext';
import { useSession } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import { joinParts } from '../../helpers/format/formatText';
import { canRenewVote } from '../../helpers/post/freshness';
import { useClock } from '../../hooks/useClock';
import { usePendingVote, useVote } from '../../hooks/post/useVote';
import { useIsOnline } from '../../context/useAppStatus';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { VoteButton } from './VoteButton';

const VOTE_KINDS = ['confirm', 'dispute'] as const;
// Beyond this distance from `deviceCenter`, the exact fix is out of range too.
const OUT_OF_RANGE_DISTANCE_M = VOTE_RADIUS_M + RECENTER_DISTANCE_M;

export function VoteButtons({ post }: { post: Post }) {
  const { colors } = useTheme();
  const isOwnPost = useSession().user?.id === post.author.id;
  const isOnline = useIsOnline();
  const castVote = useVote();
  const pendingVote = usePendingVote(post.id);
  const deviceCenter = useDeviceCenter();
  const isOutOfRange =
    deviceCenter !== null &&
    calculateDistanceM(deviceCenter, getDisplayPosition(post)) >
      OUT_OF_RANGE_DISTANCE_M;
  const { now } = useClock();
  const renewableKind =
    !isOutOfRange && canRenewVote(post, now) ? post.viewer_vote : null;
  const renewalLabels = {
    confirm: getKindTexts(post).renewalLabel ?? 'Still there',
    dispute: 'Still wrong',
  };

  if (isOwnPost || !isTrustState(post.state)) {
    return (
      <View style={[styles.counts, { backgroundColor: colors.background }]}>
        <AppText variant="meta" color="secondaryText" style={styles.countsText}>
          {joinParts([
            isOwnPost && 'Your post',
            `${post.confirm_count} confirmed`,
            `${post.dispute_count} disputed`,
          ])}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.buttons}>
      {VOTE_KINDS.map(kind => (
        <VoteButton
          key={kind}
          kind={kind}
          count={post[`${kind}_count`]}
          postTitle={post.title}
          isChosen={post.viewer_vote === kind}
          renewalLabel={kind === renewableKind ? renewalLabels[kind] : null}
          isPending={pendingVote === kind}
          isOutOfRange={isOutOfRange}
          isDisabled={!isOnline}
          // Sends even if `kind` equals `viewer_vote`, which another device may
          // have changed.
          onPress={() => castVote(post, kind)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  counts: {
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
  countsText: { textAlign: 'center' },
});

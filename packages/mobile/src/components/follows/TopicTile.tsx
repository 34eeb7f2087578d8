// A post category as a tile. A tap follows or unfollows it.

import type { Category, Follow } from '@hereabouts/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { POST_KINDS } from '../../config/postKinds';
import { useMemberAction } from '../../context/MemberActionContext';
import { useTheme } from '../../context/ThemeContext';
import { useFollowMutations } from '../../hooks/follows/useFollows';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { CategoryIcon } from '../post/CategoryIcon';

interface TopicTileProps {
  topic: Category;
  follows: Follow[];
}

/** Half of the gap between two tiles. */
export const TILE_MARGIN = 5;

export function TopicTile({ topic, follows }: TopicTileProps) {
  const { colors } = useTheme();
  const { runAsMember } = useMemberAction();
  const { follow, unfollow } = useFollowMutations();
  const { label } = POST_KINDS[topic];
  const isPending = follow.isPending || unfollow.isPending;
  const storedFollow = follows.find(
    item => item.target_type === 'topic' && item.topic === topic
  );
  const stateColor = storedFollow ? 'primary' : 'secondaryText';

  function toggleFollow() {
    if (storedFollow) unfollow.mutate(storedFollow.id);
    else follow.mutate({ target_type: 'topic', topic });
  }

  return (
    <Touchable
      aria-label={`${storedFollow ? 'Unfollow' : 'Follow'} ${label}`}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => runAsMember(toggleFollow)}
      style={styles.target}
    >
      <Card
        style={[
          styles.tile,
          { borderColor: storedFollow ? colors.primary : colors.surface },
        ]}
      >
        <View style={styles.icons}>
          <CategoryIcon category={topic} size={36} />
          {isPending ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon
              icon={storedFollow ? CircleCheck : CirclePlus}
              size={22}
              color={stateColor}
            />
          )}
        </View>
        <AppText variant="label">{label}</AppText>
        <AppText variant="meta" color={stateColor}>
          {storedFollow ? 'Following' : 'Follow'}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Two columns, or one where large text needs the width.
  target: { flexGrow: 1, minWidth: '50%', padding: TILE_MARGIN },
  tile: { flexGrow: 1, padding: SPACING.md, borderWidth: 2 },
  icons: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: SPACING.sm,
  },
});

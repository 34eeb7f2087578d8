// A post category as a tile. A tap follows or unfollows it.

import type { Category } from '@hereabouts/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { POST_KINDS } from '../../config/postKinds';
import { useTheme } from '../../context/ThemeContext';
import { useFollowToggle } from '../../hooks/follows/useFollowToggle';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { CategoryIcon } from '../post/CategoryIcon';

/** Half of the gap between two tiles. */
export const TILE_MARGIN = 5;

export function TopicTile({ topic }: { topic: Category }) {
  const { colors } = useTheme();
  const { isFollowed, isPending, toggleFollow } = useFollowToggle({
    target_type: 'topic',
    topic,
  });
  const { label } = POST_KINDS[topic];
  const stateColor = isFollowed ? 'primary' : 'secondaryText';

  return (
    <Touchable
      aria-label={`${isFollowed ? 'Unfollow' : 'Follow'} ${label}`}
      aria-busy={isPending}
      disabled={isPending}
      onPress={toggleFollow}
      style={styles.target}
    >
      <Card
        style={[
          styles.tile,
          { borderColor: isFollowed ? colors.primary : colors.surface },
        ]}
      >
        <View style={styles.icons}>
          <CategoryIcon category={topic} size={36} />
          {isPending ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon
              icon={isFollowed ? CircleCheck : CirclePlus}
              size={22}
              color={stateColor}
            />
          )}
        </View>
        <AppText variant="label">{label}</AppText>
        <AppText variant="meta" color={stateColor}>
          {isFollowed ? 'Following' : 'Follow'}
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

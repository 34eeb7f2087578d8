// The row above the feed's cards that counts the safety posts and filters by them.

import { getTabWindow, isInTabWindow } from '@hereabouts/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet } from 'react-native';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useTheme } from '../../context/ThemeContext';
import { formatCount } from '../../helpers/format/formatText';
import { isInArea } from '../../helpers/notifications/areaAlerts';
import { useAlertsQuery } from '../../hooks/notifications/useAreaAlerts';
import { usePostSelector } from '../../hooks/post/usePostSelector';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function SafetyAlertRow() {
  const { colors } = useTheme();
  const { filters, updateFilters } = useFeedFilters();
  const { area, query } = useAlertsQuery(useSearchArea().center);
  const postCount = usePostSelector((_state, now) => {
    if (!area || !query.data) return 0;
    const tabWindow = getTabWindow(filters.tab, now);
    return query.data.posts.filter(
      post =>
        post.category === 'safety' &&
        isInArea(post, area) &&
        isInTabWindow(post, tabWindow)
    ).length;
  });
  if (postCount === 0 || filters.category === 'safety') return null;

  return (
    <Touchable
      accessibilityHint="Shows only safety posts"
      onPress={() =>
        updateFilters({ category: 'safety', isFollowedOnly: false, cell: null })
      }
      style={[styles.row, { backgroundColor: colors.disputedTint }]}
    >
      <Icon icon={ShieldAlert} size={20} color="disputed" />
      <AppText variant="label" color="disputed" style={styles.label}>
        {query.data?.truncated_categories.includes('safety')
          ? `${postCount}+ safety alerts nearby`
          : `${formatCount(postCount, 'safety alert')} nearby`}
      </AppText>
      <Icon icon={ChevronRight} size={18} color="disputed" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  label: { flex: 1 },
});

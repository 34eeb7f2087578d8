// The row above the feed's cards that counts the safety posts and filters by them.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet } from 'react-native';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { useTheme } from '../../context/ThemeContext';
import { formatCount } from '../../helpers/format/formatText';
import { useSafetyPostCount } from '../../hooks/notifications/useAreaAlerts';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function SafetyAlertRow() {
  const { colors } = useTheme();
  const { filters, updateFilters } = useFeedFilters();
  const { postCount, isTruncated } = useSafetyPostCount(filters.tab);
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
        {isTruncated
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

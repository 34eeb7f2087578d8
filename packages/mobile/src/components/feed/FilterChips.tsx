// The Followed toggle and the category filter.

import { CATEGORIES } from '@hereabouts/shared';
import Star from 'lucide-react-native/icons/star';
import { ScrollView, StyleSheet } from 'react-native';
import { POST_KINDS } from '../../config/postKinds';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { useMemberAction } from '../../context/MemberActionContext';
import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../theme/metrics';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';

const ICON_SIZE = 15;

export function FilterChips() {
  const { colors, categoryColors } = useTheme();
  const { filters, updateFilters } = useFeedFilters();
  const { runAsMember } = useMemberAction();
  const { isFollowedOnly } = filters;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="checkbox"
        label="All"
        isSelected={!filters.category && !isFollowedOnly}
        onPress={() => updateFilters({ category: null, isFollowedOnly: false })}
      />
      <Chip
        role="checkbox"
        label="Followed"
        isSelected={isFollowedOnly}
        leading={
          <Icon
            icon={Star}
            size={ICON_SIZE}
            color={isFollowedOnly ? 'background' : 'text'}
          />
        }
        onPress={() =>
          runAsMember(() => updateFilters({ isFollowedOnly: !isFollowedOnly }))
        }
      />
      {CATEGORIES.map(category => {
        const { label, icon: Glyph } = POST_KINDS[category];
        const isSelected = category === filters.category;
        return (
          <Chip
            key={category}
            role="checkbox"
            label={label}
            isSelected={isSelected}
            leading={
              <Glyph
                size={ICON_SIZE}
                color={
                  isSelected
                    ? colors.background
                    : categoryColors[category].color
                }
              />
            }
            onPress={() =>
              updateFilters({ category: isSelected ? null : category })
            }
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});

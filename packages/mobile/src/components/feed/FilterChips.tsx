// The Followed toggle and the category filter.

import { CATEGORIES, type Category } from '@hereabouts/shared';
import { useIsFocused } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { POST_KINDS } from '../../config/postKinds';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { useMemberAction } from '../../context/MemberActionContext';
import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../theme/metrics';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';

const ICON_SIZE = 15;
// Leaves part of the previous chip in view, as a hint that the row scrolls.
const SCROLL_MARGIN = 64;

export function FilterChips() {
  const { colors, categoryColors } = useTheme();
  const { filters, updateFilters } = useFeedFilters();
  const { runAsMember } = useMemberAction();
  const { isFollowedOnly } = filters;
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<
    Partial<Record<Category, number>>
  >({});

  // The category may have been chosen on another tab, with its chip out of view here.
  const isFocused = useIsFocused();
  const showSelectedChip = useEffectEvent(() => {
    const chipOffset = (filters.category && chipOffsets[filters.category]) ?? 0;
    scrollRef.current?.scrollTo({
      x: Math.max(0, chipOffset - SCROLL_MARGIN),
      animated: false,
    });
  });
  useEffect(() => {
    if (isFocused) showSelectedChip();
  }, [chipOffsets, isFocused]);

  return (
    <ScrollView
      ref={scrollRef}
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
          <View
            key={category}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipOffsets(offsets => ({ ...offsets, [category]: layout.x }))
            }
          >
            <Chip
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
          </View>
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

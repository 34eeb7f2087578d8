// The choice of a post's category.

import { CATEGORIES } from '@hereabouts/shared';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { POST_KINDS } from '../../config/postKinds';
import { useTheme } from '../../context/ThemeContext';
import type { PostFormControl } from '../../hooks/compose/usePostForm';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { CategoryIcon } from '../post/CategoryIcon';
import { ErrorAnchor } from './ErrorAnchor';

// In a narrower window, a label does not fit beside its icon.
const MIN_INLINE_WINDOW_WIDTH = 385;

export function CategoryGrid({ control }: { control: PostFormControl }) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name: 'category' });
  const isStacked = width / fontScale < MIN_INLINE_WINDOW_WIDTH;

  return (
    <Section title="What’s happening?">
      <View role="radiogroup" aria-label="Category" style={styles.grid}>
        {CATEGORIES.map(category => {
          const isSelected = category === field.value;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(category)}
              style={[
                styles.tile,
                isStacked && styles.stackedTile,
                {
                  backgroundColor: colors.surface,
                  borderColor: isSelected ? colors.primary : colors.surface,
                },
              ]}
            >
              <CategoryIcon category={category} size={26} />
              <AppText
                variant="badge"
                isCompact
                adjustsFontSizeToFit
                style={styles.label}
              >
                {POST_KINDS[category].label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {fieldState.error && (
        <ErrorAnchor>
          <FieldError message={fieldState.error.message} />
        </ErrorAnchor>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 46,
    paddingLeft: 6,
    borderWidth: 2,
    borderRadius: RADII.control,
  },
  stackedTile: {
    flexDirection: 'column',
    gap: 2,
    paddingLeft: 0,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
});

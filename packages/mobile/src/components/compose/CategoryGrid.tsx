// The category radio grid. It collapses to one row after a selection.

import { CATEGORIES } from '@hereabouts/shared';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { POST_KINDS } from '../../config/postKinds';
import { useTheme } from '../../context/ThemeContext';
import { describeFormKind, setCategory } from '../../helpers/compose/postForm';
import type { PostForm } from '../../hooks/compose/usePostForm';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { CategoryIcon } from '../post/CategoryIcon';
import { ErrorAnchor } from './ErrorAnchor';

// In a narrower window, a label does not fit beside its icon.
const MIN_INLINE_WINDOW_WIDTH = 385;

export function CategoryGrid({ form }: { form: PostForm }) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedCategory = form.values.category;
  const error = form.getError('category');
  const isStacked = width / fontScale < MIN_INLINE_WINDOW_WIDTH;

  if (selectedCategory && !isExpanded)
    return (
      <RowGroup>
        <Row
          title={describeFormKind(selectedCategory, form.values)}
          leading={<CategoryIcon category={selectedCategory} />}
          trailing={
            <AppText variant="label" color="primary" isCompact>
              Change
            </AppText>
          }
          onPress={() => setIsExpanded(true)}
        />
      </RowGroup>
    );

  return (
    <Section title="What’s happening?">
      <View role="radiogroup" aria-label="Category" style={styles.grid}>
        {CATEGORIES.map(category => {
          const isSelected = category === selectedCategory;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                form.setValues(setCategory(form.values, category));
                setIsExpanded(false);
              }}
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
      {error !== undefined && (
        <ErrorAnchor>
          <FieldError message={error} />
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

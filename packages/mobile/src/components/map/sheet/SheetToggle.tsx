// The heading of a list in the map's sheet. A tap expands or collapses the sheet.

import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { AppText } from '../../common/AppText';
import { Badge } from '../../common/Badge';
import { Touchable } from '../../common/Touchable';
import type { SheetFrame } from './DockedSheet';

interface SheetToggleProps {
  frame: SheetFrame;
  title: string;
  accessibilityLabel?: string;
  /** Shown under the title. */
  children?: ReactNode;
}

export function SheetToggle({
  frame: { isExpanded, onExpandedChange },
  title,
  accessibilityLabel = title,
  children,
}: SheetToggleProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-expanded={isExpanded}
      accessibilityHint={isExpanded ? 'Shows the map' : 'Shows the list'}
      onPress={() => onExpandedChange(!isExpanded)}
      style={styles.container}
    >
      <View style={styles.row}>
        <AppText
          variant="cardTitle"
          isCompact
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        <Badge
          label={isExpanded ? 'Show map' : 'Show list'}
          icon={isExpanded ? MapIcon : List}
          tone="primary"
        />
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingBottom: 14,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});

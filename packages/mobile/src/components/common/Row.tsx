// One row of a RowGroup or a sheet. With `onPress` the whole row is a button.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Rendered beside the title. Wraps below it at large font scales. */
  badge?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row one option of a radio group. */
  isSelected?: boolean;
}

export function Row({
  title,
  subtitle,
  titleColor,
  leading,
  badge,
  trailing,
  onPress,
  isSelected,
}: RowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText color={titleColor} style={styles.title}>
            {title}
          </AppText>
          {badge}
        </View>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flexGrow: 1, maxWidth: '100%' },
});

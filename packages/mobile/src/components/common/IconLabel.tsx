// An icon followed by a metadata label.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  isCompact?: boolean;
}

export function IconLabel({
  icon,
  label,
  color = 'secondaryText',
  isCompact,
}: IconLabelProps) {
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={13} color={color} />
      <AppText
        variant="meta"
        color={color}
        isCompact={isCompact}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});

// The icon, title, message and actions of an empty screen or list.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  /** The action buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={60} tone={tone} />
      <AppText role="heading" variant="cardTitle" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary" color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.lg,
  },
  title: { marginTop: SPACING.lg, textAlign: 'center' },
  message: { marginTop: SPACING.xs, maxWidth: 300, textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.lg,
  },
});

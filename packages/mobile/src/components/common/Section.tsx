// A form or settings section with a title and an optional footnote.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant="chip"
        color="secondaryText"
        style={styles.text}
      >
        {title}
      </AppText>
      {children}
      {footnote !== undefined && (
        <AppText variant="secondary" color="secondaryText" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  text: { paddingHorizontal: SPACING.xs },
});

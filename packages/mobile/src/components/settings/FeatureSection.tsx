// A titled card of FeatureRows on an information page.

import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

export function FeatureSection({
  children,
  ...sectionProps
}: ComponentProps<typeof Section>) {
  return (
    <Section {...sectionProps}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});

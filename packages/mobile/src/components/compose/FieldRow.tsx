// One row of the post form: a label, its control, and a hint or an error.

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { ErrorAnchor } from './ErrorAnchor';

interface FieldRowProps {
  label: string;
  hint?: string;
  error?: string;
  /** Rendered at full width, below the label and the control. */
  footer?: ReactNode;
  children?: ReactNode;
}

const LABEL_WIDTH = 74;

export function FieldRow({
  label,
  hint,
  error,
  footer,
  children,
}: FieldRowProps) {
  const { fontScale } = useWindowDimensions();
  const isInline = fontScale <= MAX_CONTROL_FONT_SCALE;

  return (
    <View style={styles.row}>
      <View style={isInline && styles.inline}>
        <AppText
          color="secondaryText"
          style={[styles.label, { minWidth: LABEL_WIDTH * fontScale }]}
        >
          {label}
        </AppText>
        <View style={isInline && styles.inlineControl}>{children}</View>
      </View>
      {footer}
      {hint !== undefined && (
        <AppText variant="meta" color="secondaryText" style={styles.message}>
          {hint}
        </AppText>
      )}
      {error !== undefined && (
        <View style={styles.message}>
          <ErrorAnchor>
            <FieldError message={error} />
          </ErrorAnchor>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 2 },
  inline: { flexDirection: 'row', gap: SPACING.sm },
  inlineControl: { flex: 1 },
  // Aligns the label with the first line of a control of MIN_TOUCH_SIZE.
  label: { paddingTop: 11 },
  message: { paddingBottom: SPACING.sm },
});

// The native date and time spinner in a Sheet with Cancel and Done.

import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import { Sheet } from '../components/common/Sheet';
import { useTheme } from '../context/ThemeContext';
import type { DateTimePickerProps } from '../services/deviceServices';
import { SPACING } from '../theme/metrics';
import { clampDate } from './clampDate';

export function IosDateTimePicker({
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { isDark } = useTheme();
  const [chosenValue, setChosenValue] = useState(initialValue);
  // The spinner clamps its initial value without calling onValueChange.
  const value = clampDate(chosenValue, minimumDate, maximumDate);

  return (
    <Sheet title={title} isContentDraggable={false} onClose={onCancel}>
      <NativeDateTimePicker
        testID="date-time-picker"
        mode="datetime"
        // The other display modes open a popover, which the Sheet would cover.
        display="spinner"
        themeVariant={isDark ? 'dark' : 'light'}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => setChosenValue(date)}
        style={styles.picker}
      />
      <View style={styles.actions}>
        <Button
          label="Cancel"
          variant="neutral"
          onPress={onCancel}
          style={styles.action}
        />
        <Button
          label="Done"
          onPress={() => onConfirm(value)}
          style={styles.action}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});

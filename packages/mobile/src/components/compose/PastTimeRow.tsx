// A form row that picks a past time, such as when a pet was last seen.

import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { formatDateTime } from '../../helpers/format/formatTime';
import { useClock } from '../../hooks/useClock';
import { RoundButton } from '../common/RoundButton';
import { FieldRow } from './FieldRow';
import { ValueButton } from './ValueButton';

interface PastTimeRowProps {
  label: string;
  value: Date | null;
  error?: string;
  /** Omits the Clear button. */
  isRequired?: boolean;
  onChange: (timestamp: string | null) => void;
}

export function PastTimeRow({
  label,
  value,
  error,
  isRequired = false,
  onChange,
}: PastTimeRowProps) {
  const { DateTimePicker } = useDeviceServices();
  const clock = useClock();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <FieldRow label={label} error={error}>
      <View style={styles.control}>
        <ValueButton
          label={label}
          text={value ? formatDateTime(value, clock) : 'Choose a time'}
          isPlaceholder={!value}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
        />
        {value && !isRequired && (
          <RoundButton
            icon={X}
            accessibilityLabel={`Clear ${label.toLowerCase()}`}
            variant="plain"
            color="secondaryText"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {isPickerOpen && (
        <DateTimePicker
          title={label}
          initialValue={value ?? clock.now}
          maximumDate={clock.now}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange(date.toISOString());
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center' },
});

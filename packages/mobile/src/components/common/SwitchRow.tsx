// A row with the platform's switch. The whole row is the touch target.

import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Disables the switch but does not dim `subtitle`, which gives the reason. */
  isLocked?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  isOn,
  onChange,
  isLocked = false,
}: SwitchRowProps) {
  const { colors } = useTheme();
  const accessibilityProps = {
    role: 'switch',
    'aria-label': title,
    accessibilityHint: subtitle,
    'aria-checked': isOn,
  } as const;
  const row = (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={
        <View aria-hidden style={[styles.switch, isLocked && styles.locked]}>
          <Switch
            value={isOn}
            trackColor={{ true: colors.brand, false: colors.switchTrack }}
            thumbColor={colors.white}
          />
        </View>
      }
    />
  );

  return isLocked ? (
    <View accessible aria-disabled {...accessibilityProps}>
      {row}
    </View>
  ) : (
    <Touchable onPress={() => onChange(!isOn)} {...accessibilityProps}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  switch: { pointerEvents: 'none' },
  locked: { opacity: 0.45 },
});

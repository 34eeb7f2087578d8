// A pin's position in words, with buttons that move it. Screen readers cannot
// reach a marker on Google Maps.

import { offsetPosition, type Position } from '@hereabouts/shared';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useDescribePosition } from '../../hooks/map/useDescribePosition';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { RoundButton } from '../common/RoundButton';

interface PinControlsProps {
  position: Position;
  onChange: (position: Position) => void;
  /** The distance of one button press. */
  stepM?: number;
}

const DIRECTIONS = [
  { name: 'west', bearingDegrees: 270, icon: ArrowLeft },
  { name: 'north', bearingDegrees: 0, icon: ArrowUp },
  { name: 'south', bearingDegrees: 180, icon: ArrowDown },
  { name: 'east', bearingDegrees: 90, icon: ArrowRight },
];

export function PinControls({
  position,
  onChange,
  stepM = 50,
}: PinControlsProps) {
  const describePosition = useDescribePosition();
  const describePin = (pinPosition: Position) =>
    `The pin is ${describePosition(pinPosition)}.`;

  function movePin(bearingDegrees: number) {
    const movedPosition = offsetPosition(position, stepM, bearingDegrees);
    onChange(movedPosition);
    AccessibilityInfo.announceForAccessibility(describePin(movedPosition));
  }

  return (
    <View style={styles.controls}>
      <AppText variant="meta" color="secondaryText" style={styles.text}>
        {describePin(position)}
      </AppText>
      <View style={styles.buttons}>
        {DIRECTIONS.map(({ name, bearingDegrees, icon }) => (
          <RoundButton
            key={name}
            icon={icon}
            accessibilityLabel={`Move pin ${name}`}
            variant="plain"
            color="primary"
            onPress={() => movePin(bearingDegrees)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 2,
  },
  text: {
    flexBasis: 140,
    flexGrow: 1,
    paddingLeft: SPACING.md,
    paddingVertical: 6,
  },
  buttons: { flexDirection: 'row' },
});

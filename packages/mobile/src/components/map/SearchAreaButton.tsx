// The "Search this area" button over the map.

import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { SHADOWS } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { Button } from '../common/Button';

export function SearchAreaButton({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();

  return (
    <Button
      label="Search this area"
      icon={RotateCw}
      variant="text"
      size="small"
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.surface }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
});

// An icon on a tinted, rounded square.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorPair, Tone } from '../../theme/colors';

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone | ColorPair;
}

export function IconTile({
  icon: Glyph,
  size = 32,
  tone = 'primary',
}: IconTileProps) {
  const { colors } = useTheme();
  const { color, tint } =
    typeof tone === 'string'
      ? { color: colors[tone], tint: colors[`${tone}Tint`] }
      : tone;

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: tint,
        },
      ]}
    >
      <Glyph size={size * 0.54} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

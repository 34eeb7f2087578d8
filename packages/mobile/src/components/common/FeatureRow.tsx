// A row with an icon tile, a title and a description.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface FeatureRowProps {
  icon: LucideIcon;
  title: string;
  description: string;
  tone?: Tone;
}

export function FeatureRow({
  icon,
  title,
  description,
  tone,
}: FeatureRowProps) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} size={40} tone={tone} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14 },
  text: { flex: 1 },
});

// The icon, heading and explanation on top of a sign-in step.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';

interface StepIntroProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function StepIntro({ icon, title, message }: StepIntroProps) {
  return (
    <View style={styles.intro}>
      <IconTile icon={icon} size={56} />
      <AppText role="heading" variant="screenTitle" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  title: { marginTop: SPACING.md },
});

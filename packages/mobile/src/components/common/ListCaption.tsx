// A caption above a list.

import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';

export function ListCaption({ text }: { text: string }) {
  return (
    <AppText variant="secondary" color="secondaryText" style={styles.caption}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SPACING.xs },
});

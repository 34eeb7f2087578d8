// The title bar of a pushed screen or a modal.

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ScreenHeaderProps {
  title: string;
  /** Replaces the Back button with Cancel. */
  isModal?: boolean;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  isModal = false,
  trailing,
}: ScreenHeaderProps) {
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <Touchable
          onPress={() => navigation.goBack()}
          style={[styles.backButton, isModal && styles.cancelButton]}
        >
          {!isModal && <Icon icon={ChevronLeft} size={24} color="primary" />}
          <AppText color="primary" isCompact>
            {isModal ? 'Cancel' : 'Back'}
          </AppText>
        </Touchable>
      </View>
      <AppText
        role="heading"
        variant="cardTitle"
        isCompact
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.trailingSide]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingHorizontal: SPACING.sm,
  },
  side: { flex: 1, flexDirection: 'row', minWidth: 76 },
  trailingSide: { justifyContent: 'flex-end' },
  backButton: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  cancelButton: { paddingLeft: SPACING.sm },
  title: { flexShrink: 1 },
});

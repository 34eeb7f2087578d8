// A keyboard-aware form layout. The action bar stays above the keyboard and the
// focused field scrolls above both, even where Android ignores adjustResize.

import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/metrics';
import { BottomBar } from './BottomBar';

interface FormLayoutProps {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  actions: ReactNode;
  children: ReactNode;
}

// Space under the focused field for its error message.
const FIELD_CLEARANCE = 48;

export function FormLayout({ scrollRef, actions, children }: FormLayoutProps) {
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={barHeight - insets.bottom + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={event => setBarHeight(event.nativeEvent.layout.height)}
      >
        <BottomBar>{actions}</BottomBar>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
});

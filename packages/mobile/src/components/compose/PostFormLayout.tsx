// The post form over its submit button. It ignores touches while submitting, and
// scrolls to the topmost error afterwards.

import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PostFormControl } from '../../hooks/compose/usePostForm';
import { SPACING } from '../../theme/metrics';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { ErrorAnchorsContext } from './ErrorAnchor';

interface PostFormLayoutProps {
  control: PostFormControl;
  submitLabel: string;
  submittingLabel: string;
  /** Shown above the button, wherever the form is scrolled. */
  submitNote?: ReactNode;
  isSubmitDisabled: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

// Room under the focused field for its error message.
const FIELD_CLEARANCE = 48;
// Room above an error message for its field.
const ERROR_SCROLL_MARGIN = 220;

export function PostFormLayout({
  control,
  submitLabel,
  submittingLabel,
  submitNote,
  isSubmitDisabled,
  onSubmit,
  children,
}: PostFormLayoutProps) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { isSubmitting, submitCount } = useFormState({ control });
  const [barHeight, setBarHeight] = useState(0);
  const [errorAnchors] = useState(() => new Set<View>());
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    if (submitCount === 0 || !contentRef.current) return;
    let minTop = Infinity;
    for (const anchor of errorAnchors) {
      anchor.measureLayout(contentRef.current, (_left, top) => {
        minTop = Math.min(minTop, top);
        scrollRef.current?.scrollTo({
          y: Math.max(0, minTop - ERROR_SCROLL_MARGIN),
          animated: !isMotionReduced,
        });
      });
    }
  }, [errorAnchors, isMotionReduced, submitCount]);

  return (
    <ErrorAnchorsContext value={errorAnchors}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={barHeight - insets.bottom + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, isSubmitting && styles.locked]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={event => setBarHeight(event.nativeEvent.layout.height)}
      >
        <BottomBar>
          {submitNote}
          <Button
            label={isSubmitting ? submittingLabel : submitLabel}
            isLoading={isSubmitting}
            isDisabled={isSubmitDisabled}
            onPress={() => {
              Keyboard.dismiss();
              onSubmit();
            }}
          />
        </BottomBar>
      </KeyboardStickyView>
    </ErrorAnchorsContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  locked: { pointerEvents: 'box-only' },
});

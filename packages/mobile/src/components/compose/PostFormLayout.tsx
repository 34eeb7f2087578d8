// The layout of the post form and its submit button. It ignores touches while
// submitting, and then scrolls to the topmost ErrorAnchor.

import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import type { PostForm } from '../../hooks/compose/usePostForm';
import { SPACING } from '../../theme/metrics';
import { Button } from '../common/Button';
import { FormLayout } from '../common/FormLayout';
import { ErrorAnchorsContext } from './ErrorAnchor';

interface PostFormLayoutProps {
  form: PostForm;
  submitLabel: string;
  submittingLabel: string;
  /** Rendered in the action bar, above the submit button. */
  submitNote?: ReactNode;
  isSubmitDisabled: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

// Space above an error message for its field.
const ERROR_SCROLL_MARGIN = 220;

export function PostFormLayout({
  form: { isSubmitting, submitCount },
  submitLabel,
  submittingLabel,
  submitNote,
  isSubmitDisabled,
  onSubmit,
  children,
}: PostFormLayoutProps) {
  const isMotionReduced = useReducedMotion();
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
      <FormLayout
        scrollRef={scrollRef}
        actions={
          <>
            {submitNote && (
              <View style={isSubmitting && styles.locked}>{submitNote}</View>
            )}
            <Button
              label={isSubmitting ? submittingLabel : submitLabel}
              isLoading={isSubmitting}
              isDisabled={isSubmitDisabled}
              onPress={() => {
                Keyboard.dismiss();
                onSubmit();
              }}
            />
          </>
        }
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, isSubmitting && styles.locked]}
        >
          {children}
        </View>
      </FormLayout>
    </ErrorAnchorsContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  locked: { pointerEvents: 'box-only' },
});

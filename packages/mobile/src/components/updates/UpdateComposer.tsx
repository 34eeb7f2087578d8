// The quick update chips of a post's kind, and the update input.

import { getKindTexts, UPDATE_LENGTH, type Post } from '@hereabouts/shared';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useUpdateForm } from '../../hooks/updates/useUpdates';
import { SPACING } from '../../theme/metrics';
import { Chip } from '../common/Chip';
import { MessageComposer } from '../common/MessageComposer';

export function UpdateComposer({ post }: { post: Post }) {
  const { form, submitForm } = useUpdateForm(post);
  const hasText = useWatch({ control: form.control, name: 'text' }) !== '';

  // Sent as a draft, so that a retry after a failure repeats its id.
  function submitQuickUpdate(text: string) {
    form.setValue('text', text);
    submitForm();
  }

  return (
    <View style={styles.composer}>
      <View style={styles.chips}>
        {getKindTexts(post).quickUpdates.map(text => (
          <Chip
            key={text}
            label={text}
            accessibilityLabel={`Add update: ${text}`}
            isDisabled={hasText}
            onPress={() => submitQuickUpdate(text)}
          />
        ))}
      </View>
      <MessageComposer
        control={form.control}
        noun="update"
        placeholder="Add an update"
        maxLength={UPDATE_LENGTH.max}
        isSubmitting={form.formState.isSubmitting}
        onSubmit={submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACING.xs, padding: 14, paddingTop: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});

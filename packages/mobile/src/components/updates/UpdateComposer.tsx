// The one-tap texts of a post's kind, and the input for any other update.

import {
  createTextSchema,
  getKindTexts,
  UPDATE_LENGTH,
  type Post,
} from '@hereabouts/shared';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { usePrecisePosition } from '../../hooks/area/usePrecisePosition';
import { useRefetchUpdates } from '../../hooks/updates/useUpdates';
import { useDraftForm } from '../../hooks/useDraftForm';
import { createUpdate } from '../../services/api/updates';
import { SPACING } from '../../theme/metrics';
import { Chip } from '../common/Chip';
import { MessageComposer } from '../common/MessageComposer';

const formSchema = z.object({ text: createTextSchema(UPDATE_LENGTH) });

export function UpdateComposer({ post }: { post: Post }) {
  const isOwnPost = useSession().user?.id === post.author.id;
  const { showError } = useFeedback();
  const readPosition = usePrecisePosition();
  const refetchUpdates = useRefetchUpdates();
  const { form, submitDraft } = useDraftForm(
    `update-draft/${post.id}`,
    formSchema,
    { text: '' }
  );
  const hasText = useWatch({ control: form.control, name: 'text' }) !== '';

  function submitForm() {
    submitDraft(async draft => {
      const position = isOwnPost ? {} : await readPosition();
      if (!position) return false;
      await createUpdate(post.id, { ...draft, ...position });
      await refetchUpdates(post.id);
      return true;
    }).catch(showError);
  }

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

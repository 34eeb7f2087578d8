// The private message with which an owner claims a found pet.

import {
  claimSchema,
  createTextSchema,
  UPDATE_LENGTH,
  type Post,
} from '@hereabouts/shared';
import { StyleSheet } from 'react-native';
import { useFeedback } from '../../context/FeedbackContext';
import { useDraftForm } from '../../hooks/useDraftForm';
import { createUpdate } from '../../services/api/updates';
import { Button } from '../common/Button';
import { FormLayout } from '../common/FormLayout';
import { TextField } from '../common/TextField';
import { PrivacyNotice } from './PrivacyNotice';

const formSchema = claimSchema.extend({
  text: createTextSchema({ ...UPDATE_LENGTH, min: 0 }),
});

interface ClaimFormProps {
  post: Post;
  onSent: () => void;
}

export function ClaimForm({ post, onSent }: ClaimFormProps) {
  const { showError } = useFeedback();
  const { form, submitDraft } = useDraftForm(
    `claim-draft/${post.id}`,
    formSchema,
    { contact_text: '', text: '' }
  );
  const { control, formState } = form;

  function submitForm() {
    submitDraft(async ({ id, text, contact_text }) => {
      await createUpdate(post.id, {
        id,
        text: text || undefined,
        claim: { contact_text },
      });
      onSent();
      return true;
    }).catch(showError);
  }

  return (
    <FormLayout
      actions={
        <Button
          label="Send to the finder"
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <PrivacyNotice post={post} type="claim" />
      <TextField
        control={control}
        name="contact_text"
        label="Your contact"
        placeholder="Phone or e-mail"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="text"
        label="Message (optional)"
        placeholder="A name, a marking, the collar"
        hint="Mention something that only the owner would know. Never pay a finder in advance."
        counterLimit={UPDATE_LENGTH.max}
        multiline
        style={styles.message}
      />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 96, textAlignVertical: 'top' },
});

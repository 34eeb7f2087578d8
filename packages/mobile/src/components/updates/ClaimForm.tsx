// The form for a private claim on a found pet.

import { UPDATE_LENGTH, type Post } from '@hereabouts/shared';
import { StyleSheet } from 'react-native';
import { useClaimForm } from '../../hooks/updates/usePrivateUpdateForms';
import { Button } from '../common/Button';
import { FormLayout } from '../common/FormLayout';
import { TextField } from '../common/TextField';
import { PrivacyNotice } from './PrivacyNotice';

interface ClaimFormProps {
  post: Post;
  onSent: () => void;
}

export function ClaimForm({ post, onSent }: ClaimFormProps) {
  const { form, submitForm } = useClaimForm(post, onSent);
  const { control, formState } = form;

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

// The form for a private sighting: position, time, text, contact and photo.

import {
  SENSITIVE_AREA_RADIUS_M,
  UPDATE_LENGTH,
  type Post,
} from '@hereabouts/shared';
import PawPrint from 'lucide-react-native/icons/paw-print';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSightingForm } from '../../hooks/updates/usePrivateUpdateForms';
import { Button } from '../common/Button';
import { FormLayout } from '../common/FormLayout';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';
import { PastTimeRow } from '../compose/PastTimeRow';
import { IconPin } from '../map/IconPin';
import { PositionPicker } from '../map/PositionPicker';
import { PrivacyNotice } from './PrivacyNotice';
import { SightingPhotoField } from './SightingPhotoField';

interface SightingFormProps {
  post: Post;
  onSent: () => void;
}

export function SightingForm({ post, onSent }: SightingFormProps) {
  const { form, submitForm } = useSightingForm(post, onSent);
  const { control, formState } = form;
  const position = useController({ control, name: 'position' }).field;
  const seenAt = useController({ control, name: 'seen_at' }).field;

  return (
    <FormLayout
      actions={
        <Button
          label="Send to the owner"
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <PrivacyNotice post={post} type="sighting" />
      <Section
        title="Where did you see it?"
        footnote="Tap the map to move the pin."
      >
        <PositionPicker
          position={position.value}
          onChange={position.onChange}
          visibleRadiusM={SENSITIVE_AREA_RADIUS_M}
          pin={<IconPin icon={PawPrint} />}
        />
      </Section>
      <RowGroup>
        <PastTimeRow
          label="When"
          value={new Date(seenAt.value)}
          onChange={seenAt.onChange}
          isRequired
        />
      </RowGroup>
      <TextField
        control={control}
        name="text"
        label="What you saw (optional)"
        placeholder="Heading north, looked unhurt"
        counterLimit={UPDATE_LENGTH.max}
        multiline
        style={styles.message}
      />
      <TextField
        control={control}
        name="contact_text"
        label="Your contact (optional)"
        placeholder="Phone or e-mail"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SightingPhotoField control={control} />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 76, textAlignVertical: 'top' },
});

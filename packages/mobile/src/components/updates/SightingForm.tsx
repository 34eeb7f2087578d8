// The private report of where and when a lost pet was seen.

import {
  calculateDistanceM,
  getDisplayPosition,
  SENSITIVE_AREA_RADIUS_M,
  UPDATE_LENGTH,
  type Position,
  type Post,
} from '@hereabouts/shared';
import PawPrint from 'lucide-react-native/icons/paw-print';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { PHOTO_REJECT_MESSAGES } from '../../config/photoRejectReasons';
import { useFeedback } from '../../context/FeedbackContext';
import { useLocation } from '../../context/LocationContext';
import { useClock } from '../../hooks/useClock';
import { useDraftForm } from '../../hooks/useDraftForm';
import {
  sendSighting,
  SIGHTING_DRAFT_KEY_PREFIX,
  sightingDraftSchema,
} from '../../services/drafts/sightingDraft';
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

// A device that is farther from the post is unlikely to be where the pet was seen.
const MAX_DEVICE_PIN_DISTANCE_M = 5_000;

function getInitialPinPosition(
  post: Post,
  devicePosition?: Position
): Position {
  const postPosition = getDisplayPosition(post);
  return devicePosition &&
    calculateDistanceM(devicePosition, postPosition) <=
      MAX_DEVICE_PIN_DISTANCE_M
    ? devicePosition
    : postPosition;
}

export function SightingForm({ post, onSent }: SightingFormProps) {
  const { fix } = useLocation();
  const { now } = useClock();
  const { showError, showWarning } = useFeedback();
  const { form, submitDraft } = useDraftForm(
    SIGHTING_DRAFT_KEY_PREFIX + post.id,
    sightingDraftSchema,
    {
      position: getInitialPinPosition(post, fix?.position),
      seen_at: now.toISOString(),
      text: '',
      contact_text: '',
      photo: null,
    }
  );
  const { control, formState } = form;
  const position = useController({ control, name: 'position' }).field;
  const seenAt = useController({ control, name: 'seen_at' }).field;

  function submitForm() {
    submitDraft(async draft => {
      const rejectReason = await sendSighting(post.id, draft);
      if (rejectReason)
        showWarning(`Remove the photo. ${PHOTO_REJECT_MESSAGES[rejectReason]}`);
      else onSent();
      return rejectReason === null;
    }).catch(showError);
  }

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

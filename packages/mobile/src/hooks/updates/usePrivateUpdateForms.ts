// Draft state and submit handlers of the claim and sighting forms.

import {
  calculateDistanceM,
  claimSchema,
  createTextSchema,
  getDisplayPosition,
  UPDATE_LENGTH,
  type Position,
  type Post,
} from '@hereabouts/shared';
import { PHOTO_REJECT_MESSAGES } from '../../config/photoRejectReasons';
import { useFeedback } from '../../context/FeedbackContext';
import { useLocation } from '../../context/LocationContext';
import { createUpdate } from '../../services/api/updates';
import {
  sendSighting,
  SIGHTING_DRAFT_KEY_PREFIX,
  sightingDraftSchema,
} from '../../services/drafts/sightingDraft';
import { useClock } from '../useClock';
import { useDraftForm } from '../useDraftForm';

const claimFormSchema = claimSchema.extend({
  text: createTextSchema({ ...UPDATE_LENGTH, min: 0 }),
});

export function useClaimForm(post: Post, onSent: () => void) {
  const { showError } = useFeedback();
  const { form, submitDraft } = useDraftForm(
    `claim-draft/${post.id}`,
    claimFormSchema,
    { contact_text: '', text: '' }
  );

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

  return { form, submitForm };
}

// Above this distance from the post, the pin starts at the post instead of the device.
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

export function useSightingForm(post: Post, onSent: () => void) {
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

  function submitForm() {
    submitDraft(async draft => {
      const rejectReason = await sendSighting(post.id, draft);
      if (rejectReason)
        showWarning(`Remove the photo. ${PHOTO_REJECT_MESSAGES[rejectReason]}`);
      else onSent();
      return rejectReason === null;
    }).catch(showError);
  }

  return { form, submitForm };
}

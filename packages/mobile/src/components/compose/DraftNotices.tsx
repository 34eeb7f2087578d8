// Compose's notices for expired draft times and for an imprecise or reset pin.

import { MAX_POSITION_ACCURACY_M } from '@hereabouts/shared';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useLocation } from '../../context/LocationContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import {
  hasDraftContent,
  hasExpiredTimes,
  type PostDraft,
} from '../../helpers/compose/postDraft';
import { Notice } from '../common/Notice';

export function DraftNotices({ draft }: { draft: PostDraft }) {
  const { fix } = useLocation();
  const { center, placeName } = useSearchArea();
  const [hadExpiredTimes] = useState(() => hasExpiredTimes(draft, new Date()));
  const [initialDraft] = useState(draft);
  const isRestored = hasDraftContent(initialDraft);
  const { startsAt, endsAt } = draft.values.times;

  // Ignores later pin moves, to avoid a layout shift of the map.
  function describePinOrigin(): string | null {
    if (isRestored && initialDraft.pinPosition) return null;
    if (!fix)
      return (
        center &&
        `Without your position, the pin starts at the center of ${placeName ?? 'your area'}. Check it on the map below.`
      );
    if (fix.accuracyM > MAX_POSITION_ACCURACY_M)
      return 'Your position isn’t precise. Check the pin on the map below.';
    return isRestored
      ? 'The pin starts where you are now. Check it on the map below.'
      : null;
  }
  const pinMessage = describePinOrigin();

  return (
    <>
      {hadExpiredTimes && !startsAt && !endsAt && (
        <Notice
          icon={Clock}
          message="The times in your draft had passed, so it starts now."
        />
      )}
      {pinMessage !== null && <Notice icon={MapPin} message={pinMessage} />}
    </>
  );
}

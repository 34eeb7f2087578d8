// What the author must know before posting, although its field is further down:
// times that were reset, and a pin that is not at the device's position.

import {
  calculateDistanceM,
  MAX_POSITION_ACCURACY_M,
} from '@hereabouts/shared';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useLocation } from '../../context/LocationContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { formatDistance } from '../../helpers/format/formatText';
import type { PostDraft } from '../../helpers/compose/postDraft';
import type { RestoredDraft } from '../../hooks/compose/useRestoredDraft';
import { Notice } from '../common/Notice';

interface DraftNoticesProps {
  restored: RestoredDraft;
  draft: PostDraft;
  onResetPin: () => void;
}

export function DraftNotices({
  restored,
  draft: { pinPosition, values },
  onResetPin,
}: DraftNoticesProps) {
  const { fix } = useLocation();
  const { center, placeName } = useSearchArea();
  const hasPickedTimes = Boolean(values.times.startsAt ?? values.times.endsAt);
  const isPinRestored =
    pinPosition !== null && pinPosition === restored.draft.pinPosition;
  const distanceText =
    fix && pinPosition
      ? `, ${formatDistance(calculateDistanceM(fix.position, pinPosition))} from you`
      : '';

  return (
    <>
      {restored.hasResetTimes && !hasPickedTimes && (
        <Notice
          icon={Clock}
          message="The times in your draft had passed, so it starts now."
        />
      )}
      {isPinRestored && (
        <Notice
          icon={MapPin}
          message={`The pin is still where you left it${distanceText}.`}
          action={{ label: 'Reset', onPress: onResetPin }}
        />
      )}
      {/* Stays after the pin moves, so that the map does not jump. */}
      {!isPinRestored && !fix && center && (
        <Notice
          icon={MapPin}
          message={`Without your position, the pin starts at the center of ${placeName ?? 'your area'}. Check it on the map below.`}
        />
      )}
      {!isPinRestored && fix && fix.accuracyM > MAX_POSITION_ACCURACY_M && (
        <Notice
          icon={MapPin}
          message="Your position isn’t precise. Check the pin on the map below."
        />
      )}
    </>
  );
}

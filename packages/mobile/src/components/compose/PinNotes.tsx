// The pin's distance warning and visibility label. They render above the Post
// button, because the map can be outside the viewport on submit.

import { calculateDistanceM, type Position } from '@hereabouts/shared';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { useLocation } from '../../context/LocationContext';
import { useDistanceFormat } from '../../context/PreferencesContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import {
  isSensitiveDraft,
  type PostDraft,
} from '../../helpers/compose/postDraft';
import { IconLabel } from '../common/IconLabel';
import { Notice } from '../common/Notice';

interface DistanceNoticeProps {
  position: Position;
  onMove: (position: Position) => void;
}

interface PinNotesProps {
  draft: PostDraft;
  position: Position | null;
  onMove: (position: Position) => void;
}

const MAX_DEVICE_DISTANCE_M = 500;

function DistanceNotice({ position, onMove }: DistanceNoticeProps) {
  const { fix } = useLocation();
  const { center, isManual, placeName, radiusKm } = useSearchArea();
  const { formatDistance } = useDistanceFormat();
  const references = [
    fix && {
      position: fix.position,
      maxDistanceM: Math.max(MAX_DEVICE_DISTANCE_M, fix.accuracyM),
      name: 'you',
      actionLabel: 'Move it here',
    },
    isManual &&
      center && {
        position: center,
        maxDistanceM: radiusKm * 1_000,
        name: placeName ?? 'your feed’s area',
        actionLabel: 'Move it there',
      },
  ];

  for (const reference of references) {
    if (!reference) continue;
    const distanceM = calculateDistanceM(position, reference.position);
    if (distanceM > reference.maxDistanceM)
      return (
        <Notice
          icon={MapPin}
          message={`The pin is ${formatDistance(distanceM)} from ${reference.name}.`}
          action={{
            label: reference.actionLabel,
            onPress: () => onMove(reference.position),
          }}
        />
      );
  }
  return null;
}

export function PinNotes({ draft, position, onMove }: PinNotesProps) {
  const isSensitive = isSensitiveDraft(draft);

  return (
    <View style={styles.notes}>
      {position && <DistanceNotice position={position} onMove={onMove} />}
      <View style={styles.visibility}>
        <IconLabel
          icon={isSensitive ? CircleDashed : MapPin}
          label={
            isSensitive
              ? 'Others see an approximate area'
              : 'Everyone will see the exact spot'
          }
          isCompact
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 6, marginTop: -4 },
  visibility: { alignItems: 'center' },
});

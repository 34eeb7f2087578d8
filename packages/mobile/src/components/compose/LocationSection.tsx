// Compose's position picker and Sensitive location switch.

import { SENSITIVE_AREA_RADIUS_M, type Position } from '@hereabouts/shared';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { StyleSheet, View } from 'react-native';
import { POST_KINDS } from '../../config/postKinds';
import { useLocation } from '../../context/LocationContext';
import {
  isAlwaysSensitive,
  isSensitiveDraft,
  type PostDraft,
} from '../../helpers/compose/postDraft';
import { SPACING } from '../../theme/metrics';
import { RoundButton } from '../common/RoundButton';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { PositionPicker } from '../map/PositionPicker';
import { PostPin } from '../map/PostPin';
import { ShadedCircle } from '../map/ShadedCircle';
import { MissingPosition } from './MissingPosition';

interface LocationSectionProps {
  draft: PostDraft;
  position: Position | null;
  displayPosition: Position | undefined;
  onChange: (changes: Partial<PostDraft>) => void;
}

const EXACT_VIEW_RADIUS_M = 200;
// The camera centers on the pin, which can lie at the edge of the area.
const SENSITIVE_VIEW_RADIUS_M = 2 * SENSITIVE_AREA_RADIUS_M;

function describeVisibility({
  values: { category },
  isMarkedSensitive,
}: PostDraft): string {
  if (category && isAlwaysSensitive(category))
    return `Always on for ${POST_KINDS[category].pluralLabel}, to keep addresses private. Others see only the approximate area.`;
  return isMarkedSensitive
    ? 'Others see only the approximate area, never the pin.'
    : 'Turn this on to show an approximate area instead of the exact spot.';
}

export function LocationSection({
  draft,
  position,
  displayPosition,
  onChange,
}: LocationSectionProps) {
  const { fix } = useLocation();
  const category = draft.values.category ?? 'other';
  const isSensitive = isSensitiveDraft(draft);

  return (
    <>
      {position ? (
        <Section
          title="Where"
          footnote="Tap the map, or hold and drag the pin, to move it."
        >
          <View>
            <PositionPicker
              position={position}
              onChange={pinPosition => onChange({ pinPosition })}
              visibleRadiusM={
                isSensitive ? SENSITIVE_VIEW_RADIUS_M : EXACT_VIEW_RADIUS_M
              }
              pin={<PostPin category={category} state="unverified" />}
              pinKey={category}
            >
              {isSensitive && displayPosition && (
                <ShadedCircle
                  center={displayPosition}
                  radiusM={SENSITIVE_AREA_RADIUS_M}
                  tone="primary"
                />
              )}
            </PositionPicker>
            {fix && (
              <View style={styles.resetButton}>
                <RoundButton
                  icon={LocateFixed}
                  accessibilityLabel="Move pin to my position"
                  variant="floating"
                  color="primary"
                  onPress={() => onChange({ pinPosition: fix.position })}
                />
              </View>
            )}
          </View>
        </Section>
      ) : (
        <MissingPosition />
      )}
      <RowGroup>
        <SwitchRow
          title="Sensitive location"
          subtitle={describeVisibility(draft)}
          isOn={isSensitive}
          isLocked={isAlwaysSensitive(category)}
          onChange={isMarkedSensitive => onChange({ isMarkedSensitive })}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  resetButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});

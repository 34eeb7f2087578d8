// The second step of following a place: its pin, radius and name.

import {
  PLACE_NAME_LENGTH,
  RADIUS_OPTIONS_KM,
  type Position,
} from '@hereabouts/shared';
import Star from 'lucide-react-native/icons/star';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDistanceFormat } from '../../context/PreferencesContext';
import type { PlaceFormState } from '../../hooks/follows/usePlaceForm';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/ChipGroup';
import { FormLayout } from '../common/FormLayout';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';
import { IconPin } from '../map/IconPin';
import { PositionPicker } from '../map/PositionPicker';
import { ShadedCircle } from '../map/ShadedCircle';

interface PlaceFormProps {
  form: PlaceFormState;
  position: Position;
}

const RADIUS_OPTIONS_M = [
  500,
  ...RADIUS_OPTIONS_KM.map(radiusKm => radiusKm * 1_000),
];
// Leaves a margin of map around the circle.
const VISIBLE_RADIUS_FACTOR = 1.2;
const MAP_HEIGHT_RATIO = 0.36;

export function PlaceForm({ form, position }: PlaceFormProps) {
  const { control, setPosition, isSubmitting, submitForm } = form;
  const { formatRadius } = useDistanceFormat();
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  const { field: radiusField } = useController({
    control,
    name: 'place_radius_m',
  });

  return (
    <FormLayout
      actions={
        <Button
          label="Follow this place"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <View>
        <PositionPicker
          position={position}
          onChange={setPosition}
          visibleRadiusM={radiusField.value * VISIBLE_RADIUS_FACTOR}
          pin={<IconPin icon={Star} />}
          height={mapHeight}
        >
          <ShadedCircle
            center={position}
            radiusM={radiusField.value}
            tone="primary"
          />
        </PositionPicker>
        <View style={styles.mapCaption}>
          <AppText
            variant="secondary"
            color="secondaryText"
            style={styles.mapHint}
          >
            Tap the map, or hold and drag the pin.
          </AppText>
          <Button
            label="Change town"
            variant="text"
            size="small"
            onPress={() => setPosition(null)}
            style={styles.townButton}
          />
        </View>
      </View>
      <Section title="Radius">
        <ChipGroup
          label="Radius"
          options={RADIUS_OPTIONS_M.map(radiusM => [
            radiusM,
            formatRadius(radiusM),
          ])}
          isSelected={radiusM => radiusM === radiusField.value}
          onPress={radiusField.onChange}
        />
      </Section>
      <TextField
        control={control}
        name="place_name"
        label="Name"
        placeholder="Home, work, school"
        hint="Other people can’t see the places you follow."
        counterLimit={PLACE_NAME_LENGTH.max}
        selectTextOnFocus
        returnKeyType="done"
      />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  mapCaption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.xs,
  },
  mapHint: { flexShrink: 1, padding: SPACING.xs },
  townButton: { paddingHorizontal: SPACING.xs },
});

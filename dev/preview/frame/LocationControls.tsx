// Sets the simulated device's position, its accuracy and the location permission.

import { offsetPosition, type Position } from '@hereabouts/shared';
import {
  DEMO_CENTER,
  type DeviceState,
  type LocationPermission,
} from '../../previewContract';
import { ChoiceRow, type Choices } from './ChoiceRow';
import { ControlRow } from './ControlRow';

const WEST_BEARING_DEGREES = 270;

const POSITIONS: Choices<Position> = [
  ['Wicker Park', DEMO_CENTER],
  ...[0.5, 1, 3, 5].map((distanceKm): [string, Position] => [
    `${distanceKm} km`,
    offsetPosition(DEMO_CENTER, distanceKm * 1_000, WEST_BEARING_DEGREES),
  ]),
];

const PERMISSIONS: Choices<LocationPermission> = [
  ['Granted', 'granted'],
  ['Denied', 'denied'],
  ['Blocked', 'blocked'],
  ['No answer', 'no_answer'],
];

const ACCURACIES_M: Choices<number> = [
  ['Precise', 10],
  ['Approximate', 3_000],
];

interface LocationControlsProps {
  device: DeviceState;
  onChange: (changes: Partial<DeviceState>) => void;
}

export function LocationControls({ device, onChange }: LocationControlsProps) {
  const { lat, lng } = device.position;

  function submitCoordinates(form: FormData) {
    onChange({
      position: { lat: Number(form.get('lat')), lng: Number(form.get('lng')) },
    });
  }

  return (
    <section>
      <h2>Location</h2>
      <ChoiceRow
        label="Position"
        choices={POSITIONS}
        value={device.position}
        onChange={position => onChange({ position })}
      />
      <ControlRow label="Lat, lng">
        <form key={`${lat},${lng}`} action={submitCoordinates}>
          <input
            name="lat"
            aria-label="Latitude"
            type="number"
            step="any"
            min={-90}
            max={90}
            required
            defaultValue={lat.toFixed(5)}
          />
          <input
            name="lng"
            aria-label="Longitude"
            type="number"
            step="any"
            min={-180}
            max={180}
            required
            defaultValue={lng.toFixed(5)}
          />
          <button>Move</button>
        </form>
      </ControlRow>
      <ChoiceRow
        label="Permission"
        choices={PERMISSIONS}
        value={device.permission}
        onChange={permission => onChange({ permission })}
      />
      <ChoiceRow
        label="Accuracy"
        choices={ACCURACIES_M}
        value={device.accuracyM}
        onChange={accuracyM => onChange({ accuracyM })}
      />
    </section>
  );
}

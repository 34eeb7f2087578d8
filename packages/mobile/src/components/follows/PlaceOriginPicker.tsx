// The first step of following a place: a town, or the current search area.

import type { Position } from '@hereabouts/shared';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useAreaName } from '../../hooks/area/usePlaces';
import { PlacePicker } from '../area/PlacePicker';
import { EmptyState } from '../common/EmptyState';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';

interface PlaceOriginPickerProps {
  onSelect: (position: Position, name: string) => void;
}

export function PlaceOriginPicker({ onSelect }: PlaceOriginPickerProps) {
  const { center } = useSearchArea();
  const areaName = useAreaName() ?? '';

  return (
    <PlacePicker onSelect={place => onSelect(place, place.name)}>
      {center && (
        <RowGroup>
          <LinkRow
            icon={LocateFixed}
            title="Start from the current area"
            subtitle={areaName}
            onPress={() => onSelect(center, areaName)}
          />
        </RowGroup>
      )}
      <EmptyState
        icon={MapPinned}
        title="Pick a town first"
        message="Then move the pin to the exact street, and choose how far around it to follow."
      />
    </PlacePicker>
  );
}

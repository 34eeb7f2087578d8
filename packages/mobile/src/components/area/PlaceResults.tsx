// The places that match a search text.

import type { Place } from '@hereabouts/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { usePlaceSearch } from '../../hooks/area/usePlaces';
import { EmptyState } from '../common/EmptyState';
import { IconTile } from '../common/IconTile';
import { QueryFallback } from '../common/QueryFallback';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { Skeleton } from '../common/Skeleton';

interface PlaceResultsProps {
  searchText: string;
  onSelect: (place: Place) => void;
  /** Shown when no place matches. */
  alternatives?: ReactNode;
}

interface PlaceSectionProps {
  places: Place[];
  onSelect: (place: Place) => void;
}

export function PlaceSection({ places, onSelect }: PlaceSectionProps) {
  return (
    <Section title="Places" footnote="Place names by GeoNames, CC BY 4.0">
      <RowGroup>
        {places.map(place => (
          <Row
            key={`${place.name} ${place.lat} ${place.lng}`}
            title={place.name}
            subtitle={[place.region, place.country_code]
              .filter(Boolean)
              .join(', ')}
            leading={<IconTile icon={MapPin} tone="unverified" />}
            onPress={() => onSelect(place)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function PlaceResults({
  searchText,
  onSelect,
  alternatives,
}: PlaceResultsProps) {
  const query = usePlaceSearch(searchText);

  if (!query.data)
    return <QueryFallback query={query} skeleton={<Skeleton />} />;
  if (query.data.length === 0) {
    return (
      <>
        {alternatives}
        <EmptyState
          icon={SearchX}
          title="No town by that name"
          message="Check the spelling, or try a larger town nearby. Streets and shops aren’t listed."
        />
      </>
    );
  }

  return <PlaceSection places={query.data} onSelect={onSelect} />;
}

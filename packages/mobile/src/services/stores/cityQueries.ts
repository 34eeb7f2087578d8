// The queries of City pulse. Responses and city:cell events both pass through
// `mergeCells`, so either one starts a pulse.

import {
  calculateDistanceM,
  CITY_RADIUS_M,
  DEFAULT_RADIUS_KM,
  type CityCell,
  type CityResponse,
  type Position,
} from '@hereabouts/shared';
import {
  queryOptions,
  skipToken,
  type QueryClient,
} from '@tanstack/react-query';
import {
  calculateCellCenter,
  mergeCells,
  type CityActivity,
} from '../../helpers/map/cityCells';
import { fetchCity } from '../api/city';
import { fetchMap } from '../api/feed';
import { QUERY_KEYS } from '../api/queryKeys';

interface City extends CityResponse, CityActivity {
  center: Position;
}

/** After a shorter move, the previous response shows until the next one arrives. */
const MAX_PLACEHOLDER_DISTANCE_M = 1_000;

async function loadCity(center: Position, client: QueryClient): Promise<City> {
  const response = await fetchCity(center);
  const previousCity = client.getQueryData(
    getCityQueryOptions(center).queryKey
  );
  const { cells } = response;
  return {
    ...response,
    ...mergeCells(previousCity ?? { cells, pulses: [] }, cells, Date.now()),
    center,
  };
}

export function getCityQueryOptions(center: Position | null) {
  return queryOptions<City>({
    queryKey: [QUERY_KEYS.city, center],
    queryFn: center ? ({ client }) => loadCity(center, client) : skipToken,
    placeholderData: city =>
      city &&
      center &&
      calculateDistanceM(city.center, center) <= MAX_PLACEHOLDER_DISTANCE_M
        ? city
        : undefined,
    // mergeCells shares unchanged cells by id, where this would share by index.
    structuralSharing: false,
  });
}

export function storeCityCell(
  client: QueryClient,
  center: Position,
  cell: CityCell
): void {
  // The rooms cover more than the city.
  if (calculateDistanceM(center, calculateCellCenter(cell)) > CITY_RADIUS_M)
    return;

  client.setQueryData(getCityQueryOptions(center).queryKey, city => {
    if (!city) return undefined;
    const otherCells = city.cells.filter(
      ({ h3_cell }) => h3_cell !== cell.h3_cell
    );
    return { ...city, ...mergeCells(city, [...otherCells, cell], Date.now()) };
  });
}

/** The running and upcoming posts of one cell, of any tab. */
export function getCellPinsQueryOptions(h3Cell: string, center: Position) {
  // `h3_cell` replaces the radius, and the tab `all` has no day boundaries.
  const query = {
    ...center,
    radius_km: DEFAULT_RADIUS_KM,
    h3_cell: h3Cell,
    tab: 'all',
    time_zone: 'UTC',
  } as const;
  return queryOptions({
    queryKey: [QUERY_KEYS.city, query],
    queryFn: async () => (await fetchMap(query)).pins,
  });
}

// The API call for City pulse.

import type { CityResponse, Position } from '@hereabouts/shared';
import { apiClient } from './apiClient';

export async function fetchCity(center: Position): Promise<CityResponse> {
  const response = await apiClient.get<CityResponse>('/city', {
    params: center,
  });
  return response.data;
}

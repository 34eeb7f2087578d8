// Reads the outlines of countries (country-coder) and of US states (us-atlas).

import { createRequire } from 'node:module';
import { borders } from '@rapideditor/country-coder';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { findRegionCode } from './regions';

interface Border {
  /** ISO 3166, such as "CA" or "US-NJ". */
  code: string;
  /** GeoJSON. Null for a country whose parts are listed separately. */
  geometry: unknown;
}

type StatesTopology = Topology<{
  states: GeometryCollection<{ name: string }>;
}>;

const require = createRequire(import.meta.url);

export function readBorders(): Border[] {
  const countries = borders.features.flatMap(({ properties, geometry }) => {
    const code = properties.iso1A2 ?? properties.country;
    return code ? { code, geometry } : [];
  });

  const topology = require('us-atlas/states-10m.json') as StatesTopology;
  const states = feature(topology, topology.objects.states).features.flatMap(
    ({ properties, geometry }) => {
      const stateCode = findRegionCode('US', properties.name);
      return stateCode ? { code: `US-${stateCode}`, geometry } : [];
    }
  );

  return [...countries, ...states];
}

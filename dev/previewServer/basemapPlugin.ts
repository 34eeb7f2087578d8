// Serves Chicago's streets as GeoJSON. The vector tiles exist at zoom 13 only,
// and MapLibre can draw GeoJSON at every zoom.

import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import type { Plugin } from 'vite';
import { BASEMAP_PATH } from '../previewContract';

const TILE_DIRECTORY = path.join(
  createRequire(import.meta.url).resolve('@mapbox/mvt-fixtures/package.json'),
  '../real-world/chicago'
);
const COORDINATE_DECIMAL_COUNT = 5;

/** From a tile's `layer` or `layer/class` to the `kind` that the style uses. */
const FEATURE_KINDS: Partial<Record<string, string>> = {
  water: 'water',
  'landuse/park': 'park',
  'landuse/cemetery': 'park',
  'landuse/wood': 'park',
  'road/street': 'street',
  'road/street_limited': 'street',
  'road/tertiary': 'arterial',
  'road/secondary': 'arterial',
  'road/primary': 'arterial',
  'road/trunk': 'highway',
  'road/motorway': 'highway',
  road_label: 'road_label',
  place_label: 'place_label',
};

function decodeTile(fileName: string) {
  const [zoom, x, y] = path.parse(fileName).name.split('-').map(Number) as [
    number,
    number,
    number,
  ];
  const tile = new VectorTile(
    new Pbf(readFileSync(path.join(TILE_DIRECTORY, fileName)))
  );
  const features = [];
  for (const layer of Object.values(tile.layers)) {
    for (let index = 0; index < layer.length; index++) {
      const feature = layer.feature(index);
      const { class: featureClass, name } = feature.properties;
      const kind =
        FEATURE_KINDS[layer.name] ??
        FEATURE_KINDS[`${layer.name}/${String(featureClass)}`];
      if (!kind) continue;
      const { geometry } = feature.toGeoJSON(x, y, zoom);
      features.push({ type: 'Feature', geometry, properties: { kind, name } });
    }
  }
  return features;
}

function serializeBasemap(): string {
  const features = readdirSync(TILE_DIRECTORY).flatMap(decodeTile);
  return JSON.stringify(
    { type: 'FeatureCollection', features },
    (_key, value: unknown) =>
      typeof value === 'number'
        ? Number(value.toFixed(COORDINATE_DECIMAL_COUNT))
        : value
  );
}

export function createBasemapPlugin(): Plugin {
  return {
    name: 'basemap',
    configureServer(server) {
      let basemap: string | undefined;
      server.middlewares.use(BASEMAP_PATH, (_request, response) => {
        basemap ??= serializeBasemap();
        response.setHeader('Content-Type', 'application/json').end(basemap);
      });
    },
    generateBundle() {
      this.emitFile({
        type: 'asset',
        fileName: path.basename(BASEMAP_PATH),
        source: serializeBasemap(),
      });
    },
  };
}

// Creates a flat, north-up MapLibre map with a layer for shapes.

import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';
import type { MapInstance } from './mapContext';

setWorkerUrl(workerUrl);

export function createMap(container: HTMLElement): MapInstance {
  const map = new MapLibreMap({
    container,
    locale: { 'Map.Title': 'Street map' },
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    boxZoom: false,
    keyboard: false,
    // Fading labels would redraw many frames, which is slow in software WebGL.
    fadeDuration: 0,
    // A hidden screen has no size, and its map must keep its camera.
    trackResize: false,
  });
  map.touchZoomRotate.disableRotation();
  // Lets a screenshot wait until the streets are drawn.
  map.on('dataloading', () => container.setAttribute('aria-busy', 'true'));
  map.on('idle', () => container.setAttribute('aria-busy', 'false'));

  const shapeLayer = document.createElement('div');
  shapeLayer.className = 'map-shapes';
  map.getCanvasContainer().append(shapeLayer);
  return { map, shapeLayer };
}

export function setGesturesEnabled(
  map: MapLibreMap,
  isScrollEnabled: boolean,
  isZoomEnabled: boolean
): void {
  map.dragPan[isScrollEnabled ? 'enable' : 'disable']();
  for (const handler of [
    map.scrollZoom,
    map.doubleClickZoom,
    map.touchZoomRotate,
  ]) {
    handler[isZoomEnabled ? 'enable' : 'disable']();
  }
}

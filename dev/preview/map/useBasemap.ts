import type { Map as LeafletMap } from 'leaflet';
import { useEffect } from 'react';
import type { MapPalette } from '../../../src/styles/mapPalette';
import { drawCountries } from './drawCountries';
import { drawStreets } from './drawStreets';

const MIN_STREET_ZOOM = 8;

function drawBasemap(canvas: HTMLCanvasElement, map: LeafletMap, palette: MapPalette): void {
  const { x: width, y: height } = map.getSize();
  const { x: left, y: top } = map.getPixelBounds().getTopLeft();
  const zoom = map.getZoom();
  canvas.width = width * devicePixelRatio;
  canvas.height = height * devicePixelRatio;
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.scale(devicePixelRatio, devicePixelRatio);
  const drawViewport = zoom >= MIN_STREET_ZOOM ? drawStreets : drawCountries;
  drawViewport(context, { left, top, width, height, zoom }, palette);
}

/** Draws the basemap on a canvas behind Leaflet's panes. It loads no tiles. */
export function useBasemap(map: LeafletMap, palette: MapPalette): void {
  useEffect(() => {
    const canvas = document.createElement('canvas');
    canvas.className = 'basemap';
    map.getContainer().prepend(canvas);
    const redrawBasemap = () => drawBasemap(canvas, map, palette);
    redrawBasemap();
    map.on('move resize', redrawBasemap);
    return () => {
      map.off('move resize', redrawBasemap);
      canvas.remove();
    };
  }, [map, palette]);
}

import { geoMercator, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import worldAtlasJson from 'world-atlas/countries-50m.json?raw';
import type { MapPalette } from '../../../src/styles/mapPalette';
import type { Viewport } from './viewport';

/** The width of the world at zoom 0. */
const WORLD_PIXELS = 256;

let countriesPath: Path2D | undefined;

function createCountriesPath(): Path2D {
  const topology = JSON.parse(worldAtlasJson);
  const projection = geoMercator().fitSize([WORLD_PIXELS, WORLD_PIXELS], { type: 'Sphere' });
  return new Path2D(geoPath(projection)(feature(topology, topology.objects.countries)) ?? '');
}

/** Draws the Natural Earth coastlines and borders. */
export function drawCountries(
  context: CanvasRenderingContext2D,
  viewport: Viewport,
  palette: MapPalette,
): void {
  countriesPath ??= createCountriesPath();
  const scale = 2 ** viewport.zoom;
  context.fillStyle = palette.water;
  context.fillRect(0, 0, viewport.width, viewport.height);

  context.translate(-viewport.left, -viewport.top);
  context.scale(scale, scale);
  context.fillStyle = palette.land;
  context.strokeStyle = palette.road;
  context.lineWidth = 1 / scale;

  // The world repeats across the antimeridian.
  const firstCopyIndex = Math.floor(viewport.left / scale / WORLD_PIXELS);
  const lastCopyIndex = Math.floor((viewport.left + viewport.width) / scale / WORLD_PIXELS);
  context.translate(firstCopyIndex * WORLD_PIXELS, 0);
  for (let copyIndex = firstCopyIndex; copyIndex <= lastCopyIndex; copyIndex++) {
    context.fill(countriesPath);
    context.stroke(countriesPath);
    context.translate(WORLD_PIXELS, 0);
  }
}

import { html, type SafeHtml } from '@remix-run/html-template';
import type { SharedPlace } from '../sharing.js';
import {
  MAX_PIN_COUNT,
  PIN_RADIUS,
  PLOT_HEIGHT,
  PLOT_WIDTH,
  projectPlaces,
  separatePins,
  type Point,
} from './plotLayout.js';

const MAX_SCALE_BAR_LENGTH = 90;

function formatTranslation({ x, y }: Point): string {
  return `translate(${x.toFixed(1)} ${y.toFixed(1)})`;
}

/** The longest bar of 1, 2 or 5 times a power of ten meters that fits. */
function renderScaleBar(metersPerUnit: number): SafeHtml {
  const maxMeters = MAX_SCALE_BAR_LENGTH * metersPerUnit;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters = magnitude * ([5, 2].find(factor => factor * magnitude <= maxMeters) ?? 1);
  const length = Math.round(meters / metersPerUnit);
  return html`<g class="legend" transform="${formatTranslation({ x: 20, y: PLOT_HEIGHT - 20 })}">
    <path d="M0 -5v5h${length}v-5" />
    <text x="${length + 8}" y="1">${meters < 1000 ? `${meters} m` : `${meters / 1000} km`}</text>
  </g>`;
}

function renderPin(point: Point, index: number): SafeHtml {
  return html`<a class="pin" href="#place-${index + 1}" tabindex="-1">
    <g transform="${formatTranslation(point)}">
      <circle r="${PIN_RADIUS}" />
      <text dy="0.36em">${index + 1}</text>
    </g>
  </a>`;
}

function renderDot(point: Point): SafeHtml {
  return html`<circle class="dot" r="3" transform="${formatTranslation(point)}" />`;
}

/** Shows where `places` lie relative to each other. The numbered rows are its text alternative. */
export function renderPlot(places: SharedPlace[]): SafeHtml {
  const { points, metersPerUnit } = projectPlaces(places);
  return html`<svg class="plot" viewBox="0 0 ${PLOT_WIDTH} ${PLOT_HEIGHT}" aria-hidden="true">
    <pattern id="grid" width="100" height="100" y="20" patternUnits="userSpaceOnUse">
      <path d="M25 0v100M50 0v100M75 0v100M0 25h100M0 50h100M0 75h100" stroke-width="1" />
      <path d="M0 0h100v100H0z" stroke-width="3" fill="none" />
    </pattern>
    <rect width="100%" height="100%" fill="url(#grid)" />
    <g class="legend" transform="${formatTranslation({ x: PLOT_WIDTH - 24, y: 18 })}">
      <path d="M-5 6l5 -6l5 6" />
      <text y="20" text-anchor="middle">N</text>
    </g>
    ${renderScaleBar(metersPerUnit)} ${points.slice(MAX_PIN_COUNT).map(renderDot)}
    ${separatePins(points).map(renderPin)}
  </svg>`;
}

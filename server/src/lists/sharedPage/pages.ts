import { html, type SafeHtml } from '@remix-run/html-template';
import { renderLogo, type Page } from '../../pages/layout.js';
import type { SharedList, SharedPlace } from '../sharing.js';
import { renderPlot } from './plot.js';
import { SHARED_PAGE_STYLES } from './styles.js';
import type { PageTexts } from './texts.js';

const PREVIEW_NAME_COUNT = 3;

const ART = html`<div class="art">${renderLogo(88)}</div>`;

function renderPlace({ name, lat, lon }: SharedPlace, number: number, texts: PageTexts): SafeHtml {
  const mapsUrl = `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(6)},${lon.toFixed(6)}`;
  return html`<li class="card place" id="place-${number}">
    <span class="number">${number}</span>
    <strong><bdi>${name}</bdi></strong>
    <a
      class="maps-link"
      href="${mapsUrl}"
      rel="noreferrer"
      aria-label="${texts.openInMaps}: ${name}"
    >
      <svg width="16" height="16" viewBox="0 0 16 16" aria-hidden="true">
        <path
          d="M14 2 2 7.5h6.5V14z"
          fill="currentColor"
          stroke="currentColor"
          stroke-linejoin="round"
        />
      </svg>
      <span>${texts.openInMaps}</span>
    </a>
  </li>`;
}

function renderPlaces(places: SharedPlace[], texts: PageTexts): SafeHtml {
  if (places.length === 0) {
    return html`<div class="narrow stack centered">
      ${ART}
      <p class="muted">${texts.emptyList}</p>
    </div>`;
  }
  return html`<div class="columns">
    ${renderPlot(places)}
    <ol class="places">
      ${places.map((place, index) => renderPlace(place, index + 1, texts))}
    </ol>
  </div>`;
}

export function buildSharedListPage(
  { name, places }: SharedList,
  texts: PageTexts,
  previewImageUrl: string,
): Page {
  const placeCount = texts.formatPlaceCount(places.length);
  const previewNames = places.slice(0, PREVIEW_NAME_COUNT).map(place => place.name);
  return {
    title: name,
    language: texts.language,
    styles: SHARED_PAGE_STYLES,
    head: html`<meta property="og:type" content="website" />
      <meta property="og:site_name" content="Bitepin" />
      <meta property="og:title" content="${name}" />
      <meta property="og:description" content="${[placeCount, ...previewNames].join(' · ')}" />
      <meta property="og:image" content="${previewImageUrl}" />
      <meta name="twitter:card" content="summary" />`,
    body: html`<div class="heading">
        <span class="badge">${texts.sharedList}</span>
        <h1><bdi>${name}</bdi></h1>
        <p class="muted">${placeCount}</p>
      </div>
      ${renderPlaces(places, texts)}
      <footer class="muted">${texts.tagline}</footer>`,
  };
}

/** One page for private, revoked and unknown slugs, so that none can be told from another. */
export function buildListNotFoundPage(texts: PageTexts): Page {
  return {
    title: texts.notFoundTitle,
    language: texts.language,
    styles: SHARED_PAGE_STYLES,
    body: html`<div class="narrow stack centered">
      ${ART}
      <h1>${texts.notFoundTitle}</h1>
      <p class="muted">${texts.notFoundMessage}</p>
    </div>`,
  };
}

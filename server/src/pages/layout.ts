import { html, type SafeHtml } from '@remix-run/html-template';
import type { FastifyReply } from 'fastify';
import { BASE_STYLES } from './styles.js';

export interface Page {
  title: string;
  body: SafeHtml;
  /** BCP 47. Defaults to English. */
  language?: string;
  head?: SafeHtml;
  /** CSS appended to `BASE_STYLES`. It is not escaped, so it must hold no user input. */
  styles?: string;
}

// A page's URL is a secret or carries one, so it is never cached, indexed or sent as a referrer.
const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'cache-control': 'no-store',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; frame-ancestors 'none'",
  'referrer-policy': 'same-origin',
  'x-robots-tag': 'noindex',
};

/** A map pin with a bite out of it. */
export function renderLogo(sizePx: number): SafeHtml {
  return html`<svg
    xmlns="http://www.w3.org/2000/svg"
    width="${sizePx}"
    height="${sizePx}"
    viewBox="0 0 64 64"
    aria-hidden="true"
  >
    <rect width="64" height="64" rx="18" fill="#ff7f50" />
    <path d="M32 54c-7-8-16-16-16-26a16 16 0 0 1 32 0c0 10-9 18-16 26z" fill="#fff" />
    <g fill="#ff7f50">
      <circle cx="31" cy="29" r="5.5" />
      <circle cx="41" cy="13" r="5.5" />
      <circle cx="47" cy="20" r="5.5" />
    </g>
  </svg>`;
}

function renderDocument({ title, body, language = 'en', head, styles }: Page): SafeHtml {
  const iconUrl = `data:image/svg+xml,${encodeURIComponent(String(renderLogo(64)))}`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Bitepin</title>
        <link rel="icon" href="${iconUrl}" />
        ${head} ${html.raw`<style>${BASE_STYLES}${styles}</style>`}
      </head>
      <body>
        <header class="brand">${renderLogo(32)} Bitepin</header>
        <main>${body}</main>
      </body>
    </html>`;
}

export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  return reply.headers(PAGE_HEADERS).send(String(renderDocument(page)));
}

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

// A page's URL is a secret or carries one, so it is never cached, indexed or sent to another site.
const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'cache-control': 'no-store',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; frame-ancestors 'none'",
  'referrer-policy': 'same-origin',
  'x-robots-tag': 'noindex',
};

/** The app's icon: a map pin with a bite out of it. */
export function renderLogo(sizePx: number): SafeHtml {
  return html`<svg
    xmlns="http://www.w3.org/2000/svg"
    width="${sizePx}"
    height="${sizePx}"
    viewBox="0 0 1024 1024"
    aria-hidden="true"
  >
    <rect width="1024" height="1024" rx="280" fill="#ff7f50" />
    <path
      fill="#fff"
      fill-rule="evenodd"
      d="M548 172.5 A76 76 0 0 0 602 270 A68 68 0 0 0 676 344 A76 76 0 0 0 770 398 A260 260 0 0 1 725 579 L546 838 Q512 884 478 838 L299 579 A260 260 0 0 1 548 172.5 Z M420 440 A92 92 0 0 0 604 440 A92 92 0 0 0 420 440 Z"
    />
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

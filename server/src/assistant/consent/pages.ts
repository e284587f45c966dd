import { html, type SafeHtml } from '@remix-run/html-template';
import type { Language } from '../../auth/schemas.js';
import { renderLogo, type Page } from '../../pages/layout.js';
import { isLoopbackUri } from '../oauth/clients.js';
import type { AuthorizationRequest } from './authorizationRequest.js';
import { CONSENT_STYLES } from './styles.js';
import { CONSENT_TEXT, type ConsentError } from './text.js';

export interface ConsentView {
  authorization: AuthorizationRequest;
  language: Language;
  email: string;
  error?: ConsentError;
  isCodeResent?: boolean;
}

const ICON_PATHS = {
  bookmark: 'M6 3h12v18l-6-4.5L6 21z',
  calendar: 'M4 5h16v16H4zM4 10h16M8 3v4M16 3v4M12 13v5M9.5 15.5h5',
  lock: 'M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4',
  mail: 'M3 5h18v14H3zM3 7l9 6.5L21 7',
  alert: 'M12 3 2 20h20zM12 10v4M12 17v.1',
};

function renderIconTile(icon: keyof typeof ICON_PATHS): SafeHtml {
  return html`<span class="tile" aria-hidden="true">
    <svg class="icon" viewBox="0 0 24 24"><path d="${ICON_PATHS[icon]}" /></svg>
  </span>`;
}

function renderPermissions({ language, authorization }: ConsentView): SafeHtml {
  const text = CONSENT_TEXT[language];
  const redirectUri = authorization.query.redirect_uri;
  const { hostname } = new URL(redirectUri);
  const recipient = isLoopbackUri(redirectUri) ? text.thisDevice(hostname) : hostname;
  return html`<ul class="card permissions">
      <li>${renderIconTile('bookmark')} ${text.canRead}</li>
      <li>${renderIconTile('calendar')} ${text.canWrite}</li>
      <li class="muted">${renderIconTile('lock')} ${text.cannotRead}</li>
    </ul>
    <p class="notice">${text.accessGoesTo} <strong>${recipient}</strong>. ${text.caution}</p>`;
}

function renderError({ language, error }: ConsentView): SafeHtml | null {
  if (!error) return null;
  return html`<p class="error" id="error" role="alert">${CONSENT_TEXT[language].errors[error]}</p>`;
}

export function renderEmailPage(view: ConsentView): Page {
  const { language, authorization, email, error } = view;
  const text = CONSENT_TEXT[language];
  const title = text.connectTitle(authorization.clientName);
  const [clientInitial] = authorization.clientName.toUpperCase();
  const body = html`<form class="narrow stack" method="post" novalidate>
    <div class="stack centered heading">
      <div class="tiles" aria-hidden="true">
        <span class="tile client">${clientInitial}</span>
        <hr />
        ${renderLogo(64)}
      </div>
      <h1>${title}</h1>
      <p class="muted">${text.connectSubtitle}</p>
    </div>
    ${renderPermissions(view)}
    <div class="field">
      <label for="email">${text.emailLabel}</label>
      ${renderError(view)}
      <input
        id="email"
        name="email"
        type="email"
        autocomplete="email"
        placeholder="${text.emailPlaceholder}"
        value="${email}"
        aria-invalid="${Boolean(error)}"
        aria-describedby="error"
        ${error ? html`autofocus` : null}
      />
    </div>
    <div class="field">
      <button class="button" name="action" value="send_code">${text.sendCode}</button>
      <button class="button secondary" name="action" value="deny">${text.cancel}</button>
    </div>
  </form>`;
  return { title, body, language, styles: CONSENT_STYLES };
}

export function renderCodePage(view: ConsentView): Page {
  const { language, authorization, email, error, isCodeResent } = view;
  const text = CONSENT_TEXT[language];
  const body = html`<form class="narrow stack" method="post" novalidate>
    <div class="stack centered heading">
      <div class="tiles">${renderIconTile('mail')}</div>
      <h1>${text.codeTitle}</h1>
      <p class="muted">
        ${isCodeResent ? text.newCodeSentTo : text.codeSentTo}<br /><strong>${email}</strong>
      </p>
    </div>
    <input type="hidden" name="email" value="${email}" />
    <div class="field">
      <label for="code">${text.codeLabel}</label>
      ${renderError(view)}
      <input
        id="code"
        name="code"
        class="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        placeholder="••••••"
        autofocus
        aria-invalid="${Boolean(error)}"
        aria-describedby="error"
      />
    </div>
    ${renderPermissions(view)}
    <div class="field">
      <button class="button" name="action" value="allow">
        ${text.allow(authorization.clientName)}
      </button>
      <button class="button secondary" name="action" value="deny">${text.cancel}</button>
      <div class="links">
        <button class="link" name="action" value="resend_code">${text.resendCode}</button>
        <button class="link" name="action" value="change_email">${text.changeEmail}</button>
      </div>
    </div>
  </form>`;
  return { title: text.codeTitle, body, language, styles: CONSENT_STYLES };
}

export function renderInvalidRequestPage(language: Language, technicalMessage: string): Page {
  const text = CONSENT_TEXT[language];
  const body = html`<div class="narrow stack">
    <div class="stack centered heading">
      <div class="tiles">${renderIconTile('alert')}</div>
      <h1>${text.invalidRequestTitle}</h1>
      <p class="muted">${text.invalidRequestHint}</p>
    </div>
    <details class="notice">
      <summary>${text.technicalDetails}</summary>
      <p lang="en">${technicalMessage}</p>
    </details>
  </div>`;
  return { title: text.invalidRequestTitle, body, language, styles: CONSENT_STYLES };
}

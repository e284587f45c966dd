import type { ChallengeKey } from './lockout.js';
import type { Email } from './mailer.js';
import type { Language } from './schemas.js';

const TEXTS = {
  en: {
    formatSubject: (code: string) => `${code} is your Bitepin code`,
    formatValidity: (minutes: number) => `It works once, for the next ${minutes} minutes.`,
    sign_in: {
      heading: 'Your sign-in code',
      instruction: 'Enter this code to sign in to Bitepin.',
    },
    password_change: {
      heading: 'Confirm your new password',
      instruction: 'Enter this code in Bitepin to save your new password.',
    },
    warning: 'Didn’t ask for it? You can ignore this email. Never share the code with anyone.',
    tagline: 'Every food video, pinned on your map',
  },
  es: {
    formatSubject: (code: string) => `${code} es tu código de Bitepin`,
    formatValidity: (minutes: number) => `Sirve una sola vez y caduca en ${minutes} minutos.`,
    sign_in: {
      heading: 'Tu código de acceso',
      instruction: 'Escribe este código para iniciar sesión en Bitepin.',
    },
    password_change: {
      heading: 'Confirma tu nueva contraseña',
      instruction: 'Escribe este código en Bitepin para guardar tu nueva contraseña.',
    },
    warning: '¿No lo pediste? Puedes ignorar este correo. No compartas el código con nadie.',
    tagline: 'Cada video de comida, en tu mapa',
  },
};

interface CodeEmailOptions {
  code: string;
  language: Language;
  purpose: ChallengeKey['purpose'];
  lifetimeMinutes: number;
}

/** Uses tables and inline styles, which every mail client renders. It contains no user input. */
export function renderCodeEmail({
  code,
  language,
  purpose,
  lifetimeMinutes,
}: CodeEmailOptions): Omit<Email, 'to'> {
  const { formatSubject, formatValidity, warning, tagline } = TEXTS[language];
  const { heading, instruction } = TEXTS[language][purpose];
  const subject = formatSubject(code);
  const validity = formatValidity(lifetimeMinutes);

  const html = `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>${subject}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #0E0F11 !important; }
      .card { background: #16181C !important; color: #F4F5F7 !important; }
      .card, .warning { border-color: #2A2E35 !important; }
      .code { background: #33201A !important; }
      .code, .brand { color: #FF8B5E !important; }
      .muted { color: #B3B9C4 !important; }
    }
  </style>
</head>
<body class="page" style="margin:0;padding:32px 16px;background:#F7F4EF">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:440px;text-align:center;font:15px/22px -apple-system,'Segoe UI',Roboto,Inter,Arial,sans-serif">
    <tr><td class="brand" style="padding-bottom:20px;font-size:24px;font-weight:800;color:#B93C0B">Bitepin</td></tr>
    <tr>
      <td class="card" style="padding:32px 24px 24px;border:1px solid #E9E2D9;border-radius:22px;background:#FFFFFF;color:#1B1712">
        <h1 style="margin:0 0 8px;font-size:22px;line-height:28px;font-weight:800">${heading}</h1>
        <p class="muted" style="margin:0 0 24px;color:#6D6153">${instruction}</p>
        <p class="code" style="margin:0 0 12px;padding:18px 0 18px 8px;border-radius:16px;background:#FFEFE8;color:#B93C0B;font-size:36px;line-height:44px;font-weight:800;letter-spacing:8px">${code}</p>
        <p style="margin:0 0 24px;font-size:13px">${validity}</p>
        <p class="warning muted" style="margin:0;padding-top:20px;border-top:1px solid #E9E2D9;font-size:13px;line-height:19px;color:#6D6153">${warning}</p>
      </td>
    </tr>
    <tr><td class="muted" style="padding-top:20px;font-size:13px;color:#6D6153">${tagline}</td></tr>
  </table>
</body>
</html>`;

  return { subject, html, text: [instruction, code, validity, warning].join('\n\n') };
}

export const CONSENT_STYLES = `
body { max-width: 452px; }
.narrow { margin-top: min(2vh, 32px); }
h1 { font-size: 26px; }
.heading { gap: 8px; text-wrap: balance; }
.tiles { display: flex; align-items: center; gap: 12px; margin-bottom: 8px; }
.tiles hr { width: 36px; border: 0; border-top: 4px dotted var(--accent); }
.tile {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  border-radius: 18px;
  background: var(--accent-muted);
  color: var(--accent-text);
  font-size: 28px;
  font-weight: 800;
}
.tile.client { background: var(--navy); color: #fff; }
.icon { width: 1.1em; height: 1.1em; fill: none; stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }
.permissions { display: grid; gap: 12px; list-style: none; }
.permissions li { display: flex; align-items: center; gap: 12px; font-weight: 600; line-height: 1.3; }
.permissions .tile { flex: none; width: 40px; height: 40px; border-radius: 14px; font-size: 18px; }
.permissions .muted { font-weight: 400; }
.permissions .muted .tile { background: var(--surface-muted); color: var(--text-muted); }
.notice { padding: 12px 16px; border-radius: 16px; background: var(--surface-muted); color: var(--text-muted); font-size: 13px; }
strong { color: var(--text); }
input::placeholder { color: var(--text-muted); }
input:focus-visible { outline-color: var(--accent); outline-offset: -2px; }
input[aria-invalid='true'] { border-color: var(--danger); outline-color: var(--danger); }
input.code { font-size: 26px; font-weight: 800; letter-spacing: 0.3em; text-align: center; text-indent: 0.3em; }
.button { padding-block: 8px; text-align: center; }
.links { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 8px; }
.link { min-height: 44px; padding: 0 8px; border: 0; background: none; color: var(--accent-text); font: inherit; font-weight: 700; cursor: pointer; }
.link:active { opacity: 0.7; }
summary { padding: 12px 0; font-weight: 700; cursor: pointer; }
details.notice { padding-block: 2px; }
details p { padding-bottom: 12px; white-space: pre-line; }
`;

/** The app's design tokens and the parts that every page shares. */
export const BASE_STYLES = `
:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #ffffff;
  --surface-muted: #f7f4ef;
  --border: #e9e2d9;
  --text: #1b1712;
  --text-muted: #6d6153;
  --accent: #ff7f50;
  --on-accent: #1b1712;
  --accent-text: #b93c0b;
  --accent-muted: #ffefe8;
  --danger: #b42318;
  --danger-muted: #fdecea;
  --navy: #1f2a44;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e0f11;
    --surface: #16181c;
    --surface-muted: #1c1f24;
    --border: #2a2e35;
    --text: #f4f5f7;
    --text-muted: #b3b9c4;
    --accent: #ff8b5e;
    --accent-text: #ff8b5e;
    --accent-muted: #33201a;
    --danger: #ff8a80;
    --danger-muted: #331816;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 1080px;
  margin: 0 auto;
  padding: 0 16px 32px;
  background: var(--background);
  color: var(--text);
  font: 15px/1.45 -apple-system, BlinkMacSystemFont, Inter, 'Segoe UI', Roboto, Arial, sans-serif;
  overflow-wrap: anywhere;
}
h1 { font-size: 30px; font-weight: 800; line-height: 1.15; letter-spacing: -0.02em; }
h2 { font-size: 22px; font-weight: 800; line-height: 1.2; }
a { color: var(--accent-text); }
:focus-visible { outline: 2px solid var(--text); outline-offset: 2px; }
label { color: var(--text-muted); font-size: 13px; font-weight: 700; }
input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface-muted);
  color: var(--text);
  font: inherit;
  font-size: 16px;
}
.brand { display: flex; align-items: center; gap: 8px; padding: 20px 0; font-size: 18px; font-weight: 800; }
.narrow { max-width: 420px; margin: min(8vh, 64px) auto 0; }
.stack { display: grid; gap: 16px; }
.field { display: grid; gap: 8px; }
.centered { justify-items: center; text-align: center; }
.muted { color: var(--text-muted); }
.card { padding: 16px; border: 1px solid var(--border); border-radius: 22px; background: var(--surface); }
.error { padding: 12px 16px; border-radius: 16px; background: var(--danger-muted); color: var(--danger); }
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  padding: 0 24px;
  border: 0;
  border-radius: 16px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-size: 16px;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary { background: var(--surface-muted); color: var(--text); }
.button:active { opacity: 0.7; }
`;

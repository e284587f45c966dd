@import '../fonts.css';

:root {
  --page: #ece7df;
  --surface: #ffffff;
  --surface-muted: #f7f4ef;
  --border: #e9e2d9;
  --text: #1b1712;
  --text-muted: #6d6153;
  --accent: #ff7f50;
  --accent-text: #b93c0b;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    13px/1.35 'Segoe UI',
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 20px;
}

.phone {
  display: grid;
  width: 390px;
  height: clamp(640px, 100vh - 40px, 844px);
  overflow: hidden;
  border-radius: 46px;
  background: var(--surface);
  box-shadow: 0 16px 40px #1b171224;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.phone p {
  margin: auto 60px;
  color: var(--text-muted);
  font-size: 15px;
  text-align: center;
}

.panels {
  display: grid;
  flex: 1 1 320px;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  column-gap: 16px;
  max-width: 780px;
}

header {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 12px;
}

header img {
  width: 40px;
  border-radius: 10px;
}

h1 {
  flex: 1;
  font-size: 22px;
  font-weight: 800;
  letter-spacing: -0.4px;
}

h2 {
  font-size: 16px;
}

section {
  display: grid;
  gap: 12px;
  margin-top: 16px;
  padding: 18px;
  border-radius: 22px;
  background: var(--surface);
}

fieldset {
  padding: 0;
  border: 0;
}

legend {
  padding: 0 0 5px;
  color: var(--text-muted);
  font-weight: 600;
}

button,
textarea {
  padding: 7px 12px;
  border: 1px solid var(--border);
  border-radius: 17px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

button {
  font-weight: 600;
  cursor: pointer;
}

button:hover {
  border-color: var(--accent);
}

form,
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

textarea {
  flex: 1;
  background: var(--surface-muted);
  resize: none;
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 20px;
  background: var(--surface-muted);
}

.segments button {
  flex: 1 1 auto;
  padding: 5px;
}

.segments button[aria-pressed='false'] {
  border-color: transparent;
  background: none;
  color: var(--text-muted);
}

.logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.logins button {
  display: grid;
  align-content: start;
  padding: 9px 11px;
  text-align: left;
}

small,
dt {
  color: var(--text-muted);
  font-weight: 400;
}

dl {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 4px 12px;
  overflow-wrap: anywhere;
}

dd {
  font-weight: 600;
  text-align: right;
  user-select: all;
}

a,
[role='alert'] {
  display: block;
  overflow: hidden;
  color: var(--accent-text);
  text-overflow: ellipsis;
  white-space: nowrap;
}

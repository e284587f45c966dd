export const SHARED_PAGE_STYLES = `
:root { --plot-land: #f2eee6; --plot-grid: #ffffff; }
@media (prefers-color-scheme: dark) {
  :root { --plot-land: #1c1f24; --plot-grid: #2a2e35; }
}
.heading { display: grid; justify-items: start; gap: 8px; margin: 8px 0 24px; }
.badge {
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--accent-muted);
  color: var(--accent-text);
  font-size: 12px;
  font-weight: 700;
}
.columns { display: grid; align-items: start; gap: 16px; }
.plot { width: 100%; border-radius: 22px; background: var(--plot-land); }
.plot pattern { stroke: var(--plot-grid); }
.pin circle { fill: var(--accent); stroke: #fff; stroke-width: 2; filter: drop-shadow(0 2px 3px #0004); }
.pin text { fill: var(--on-accent); font-size: 13px; font-weight: 800; text-anchor: middle; }
.pin { text-decoration: none; }
.dot { fill: var(--accent); }
.legend path { fill: none; stroke: var(--text-muted); stroke-width: 1.5; stroke-linejoin: round; }
.legend text { fill: var(--text-muted); font-size: 11px; font-weight: 700; }
.places { display: grid; gap: 8px; padding: 0; list-style: none; }
.place { display: flex; align-items: center; gap: 12px; padding: 12px; scroll-margin: 24px; }
.place:target { border-color: var(--accent); box-shadow: 0 0 0 1px var(--accent); }
.place strong { flex: 1; min-width: 0; font-size: 16px; line-height: 1.3; }
.number {
  flex: none;
  min-width: 36px;
  border-radius: 18px;
  background: var(--accent-muted);
  color: var(--accent-text);
  font-weight: 800;
  line-height: 36px;
  text-align: center;
}
.maps-link {
  display: flex;
  flex: none;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 14px;
  border-radius: 22px;
  background: var(--surface-muted);
  color: var(--text);
  font-size: 13px;
  font-weight: 700;
  text-decoration: none;
}
.maps-link:hover { background: var(--accent); color: var(--on-accent); }
.maps-link span { display: none; }
.art { display: grid; place-items: center; width: 160px; height: 160px; border-radius: 80px; background: var(--accent-muted); }
.art svg { transform: rotate(-8deg); }
footer { margin-top: 40px; font-size: 13px; text-align: center; }
@media (min-width: 375px) {
  .maps-link span { display: inline; }
}
@media (min-width: 800px) {
  .heading { margin: 24px 0 32px; }
  .heading h1 { font-size: 44px; }
  .columns { grid-template-columns: 6fr 5fr; gap: 24px; }
  .plot { position: sticky; top: 24px; border-radius: 28px; }
}
`;

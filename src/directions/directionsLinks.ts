import type { ExternalApps } from '../services/appServices';
import { BROWSER, MAPS_APPS, type MapsApp } from './mapsApps';

/** A destination without coordinates is routed to by its name and address. */
export interface Destination {
  name: string;
  address?: string | null;
  lat?: number | null;
  lon?: number | null;
}

export interface DirectionsLink {
  appId: MapsApp['id'];
  url: string;
}

function buildDirectionsUrl(
  app: MapsApp,
  { name, address, lat, lon }: Destination,
): string | undefined {
  if (typeof lat !== 'number' || typeof lon !== 'number') {
    return app.buildAddressUrl?.(address ? `${name}, ${address}` : name);
  }
  const isCovered = app.coversDestination?.({ lat, lon }) ?? true;
  return isCovered ? app.buildUrl({ name, lat, lon }) : undefined;
}

function buildLinks(apps: MapsApp[], destination: Destination): DirectionsLink[] {
  return apps.flatMap(app => {
    const url = buildDirectionsUrl(app, destination);
    return url ? { appId: app.id, url } : [];
  });
}

async function isInstalled(app: MapsApp, externalApps: ExternalApps): Promise<boolean> {
  if (!app.platforms.includes(externalApps.platform)) return false;
  const scheme = app.querySchemes[externalApps.platform];
  // The system rejects a query that it does not permit; that app then counts as missing.
  return scheme ? externalApps.canOpenUrl(`${scheme}://`).catch(() => false) : true;
}

/** One link for each installed maps app that can reach `destination`, or else one for the browser. */
export async function listDirectionsLinks(
  externalApps: ExternalApps,
  destination: Destination,
): Promise<DirectionsLink[]> {
  const installedFlags = await Promise.all(MAPS_APPS.map(app => isInstalled(app, externalApps)));
  const installedApps = MAPS_APPS.filter((_, index) => installedFlags[index]);
  const links = buildLinks(installedApps, destination);
  return links.length > 0 ? links : buildLinks([BROWSER], destination);
}

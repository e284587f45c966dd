import type { Coordinates } from '../services/map';

interface NamedCoordinates extends Coordinates {
  name: string;
}

type Platform = 'ios' | 'android';

export interface MapsApp {
  id:
    | 'apple'
    | 'google'
    | 'waze'
    | 'citymapper'
    | 'organic'
    | 'naver'
    | 'kakao'
    | 'system'
    | 'browser';
  platforms: Platform[];
  /** The scheme that proves the app is installed. A platform without one always has the app. */
  querySchemes: Partial<Record<Platform, string>>;
  /** Omitted for an app with worldwide coverage. */
  coversDestination?(destination: Coordinates): boolean;
  buildUrl(destination: NamedCoordinates): string;
  /** Omitted for an app that requires coordinates. */
  buildAddressUrl?(address: string): string;
}

const WEB_DIRECTIONS_URL = 'https://www.google.com/maps/dir/?api=1&destination=';

/** Naver requires the caller's bundle identifier. */
const BUNDLE_ID = 'app.bitepin';

/** The coordinate range that Naver documents. */
function isInKorea({ lat, lon }: Coordinates): boolean {
  return lat >= 31.43 && lat <= 44.35 && lon >= 122.37 && lon <= 132;
}

/** Fixed notation, because `String(1e-7)` has an exponent. Six digits resolve 11 cm. */
function formatDegrees(degrees: number): string {
  return degrees.toFixed(6);
}

function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatDegrees(lat)},${formatDegrees(lon)}`;
}

/** Also encodes parentheses, which delimit the label of a `geo:` URI. */
function encodeText(text: string): string {
  return encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');
}

/** Offered when no maps app is installed. Google Maps opens the same URLs. */
export const BROWSER: MapsApp = {
  id: 'browser',
  platforms: ['ios', 'android'],
  querySchemes: {},
  buildUrl: destination => WEB_DIRECTIONS_URL + formatCoordinates(destination),
  buildAddressUrl: address => WEB_DIRECTIONS_URL + encodeText(address),
};

export const MAPS_APPS: MapsApp[] = [
  {
    id: 'apple',
    platforms: ['ios'],
    querySchemes: {},
    buildUrl: destination => `https://maps.apple.com/?daddr=${formatCoordinates(destination)}`,
    buildAddressUrl: address => `https://maps.apple.com/?daddr=${encodeText(address)}`,
  },
  {
    ...BROWSER,
    id: 'google',
    querySchemes: { ios: 'comgooglemaps', android: 'google.navigation' },
  },
  {
    id: 'waze',
    platforms: ['ios', 'android'],
    querySchemes: { ios: 'waze', android: 'waze' },
    buildUrl: destination => `waze://?ll=${formatCoordinates(destination)}&navigate=yes`,
    buildAddressUrl: address => `waze://?q=${encodeText(address)}`,
  },
  {
    id: 'citymapper',
    platforms: ['ios', 'android'],
    querySchemes: { ios: 'citymapper', android: 'citymapper' },
    buildUrl: destination =>
      `citymapper://directions?endcoord=${formatCoordinates(destination)}` +
      `&endname=${encodeText(destination.name)}`,
  },
  {
    id: 'organic',
    platforms: ['ios', 'android'],
    querySchemes: { ios: 'om', android: 'om' },
    // A pin, because `om://route` requires an origin.
    buildUrl: destination =>
      `om://map?v=1&ll=${formatCoordinates(destination)}&n=${encodeText(destination.name)}`,
  },
  {
    id: 'naver',
    platforms: ['ios', 'android'],
    querySchemes: { ios: 'nmap', android: 'nmap' },
    coversDestination: isInKorea,
    buildUrl: destination =>
      `nmap://route/public?dlat=${formatDegrees(destination.lat)}` +
      `&dlng=${formatDegrees(destination.lon)}` +
      `&dname=${encodeText(destination.name)}&appname=${BUNDLE_ID}`,
  },
  {
    id: 'kakao',
    platforms: ['ios', 'android'],
    querySchemes: { ios: 'kakaomap', android: 'kakaomap' },
    coversDestination: isInKorea,
    // A pin, because a route without an origin is undocumented.
    buildUrl: destination => `kakaomap://look?p=${formatCoordinates(destination)}`,
  },
  {
    id: 'system',
    platforms: ['android'],
    querySchemes: { android: 'geo' },
    buildUrl: destination =>
      `geo:0,0?q=${formatCoordinates(destination)}(${encodeText(destination.name)})`,
    buildAddressUrl: address => `geo:0,0?q=${encodeText(address)}`,
  },
];

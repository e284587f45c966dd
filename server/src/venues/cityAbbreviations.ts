/** The abbreviations in handles and hashtags, by country code and GeoNames name. */
export const CITY_ABBREVIATIONS: Record<string, string> = {
  'AE Dubai': 'dxb',
  'AU Melbourne': 'melb',
  'AU Sydney': 'syd',
  'BE Brussels': 'bxl',
  'CA Calgary': 'yyc',
  'CA Montréal': 'mtl',
  'CA Toronto': 'yyz gta 6ix',
  'CA Vancouver': 'yvr',
  'ES Barcelona': 'bcn',
  'GB London': 'ldn',
  'GB Manchester': 'mcr',
  'HK Hong Kong': 'hk',
  'MX Mexico City': 'cdmx',
  'MY Kuala Lumpur': 'kl',
  'SG Singapore': 'sg',
  'TH Bangkok': 'bkk',
  'US Atlanta': 'atl',
  'US Austin': 'atx',
  'US Brooklyn': 'bk bklyn',
  'US Chicago': 'chi',
  'US Dallas': 'dfw',
  'US Houston': 'htx',
  'US Las Vegas': 'vegas lv',
  'US Los Angeles': 'la dtla',
  'US New Orleans': 'nola',
  'US New York City': 'nyc ny',
  'US Philadelphia': 'philly',
  'US Phoenix': 'phx',
  'US Portland': 'pdx',
  'US San Francisco': 'sf bayarea',
  'US The Bronx': 'bronx',
  'US Washington, D.C.': 'dc washington',
  'VN Ho Chi Minh City': 'hcmc saigon',
};

const abbreviationsByCity = new Map(
  Object.entries(CITY_ABBREVIATIONS).map(([key, abbreviations]) => [
    key.slice(key.indexOf(' ') + 1),
    abbreviations.split(' '),
  ]),
);

export function listCityAbbreviations(cityName: string): string[] {
  return abbreviationsByCity.get(cityName) ?? [];
}

import { buildPlace } from '../../../test/support/buildPlace';
import { filterPlaces } from '../filterPlaces';

const luigis = buildPlace({
  name: 'Luigi’s Café',
  cuisine: 'ice_cream',
  note: 'Corner booth',
  visitState: 'visited',
});
const taqueria = buildPlace({
  name: 'Tres Nopales',
  cuisine: 'tacos',
  sources: [{ keywords: 'birria consomme' }],
});
const ramenShop = buildPlace({ name: 'らーめん凪', city: 'Tokyo', visitState: 'visited' });
const bakery = buildPlace({ name: 'Maison Pluie', cuisine: null, category: 'bakery' });
const places = [luigis, taqueria, ramenShop, bakery];

it.each([
  ['  LUIGIS cafe ', luigis],
  ['ice cream', luigis],
  ['helados', luigis],
  ['panaderia', bakery],
  ['booth corner', luigis],
  ['#birria', taqueria],
  ['consommé tacos', taqueria],
  ['らーめん', ramenShop],
])('finds one place for the query "%s"', (query, expectedPlace) => {
  expect(filterPlaces(places, { query })).toEqual([expectedPlace]);
});

it('requires every term of the query', () => {
  expect(filterPlaces(places, { query: 'birria booth' })).toEqual([]);
});

it('combines the visit state, the city and the list', () => {
  const filter = { visitState: 'visited', city: 'Portland', placeIds: places.map(({ id }) => id) };
  const unlistedPlace = buildPlace({ visitState: 'visited' });

  expect(filterPlaces([...places, unlistedPlace], filter)).toEqual([luigis]);
});

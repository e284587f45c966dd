import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listCoveredCityNames, listVenueNames, resolveArea } from '../../src/venues/areas.js';
import { findCityAt } from '../../src/venues/cities.js';
import { locateVenue } from '../../src/venues/locate.js';
import { arbitraryPostText } from '../support/arbitraryPostText.js';
import { importSampleIndex } from '../support/sampleIndex.js';
import { createUser, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';

const BEAVERTON = { lat: 45.487, lon: -122.804 };

await importSampleIndex(db);
const user = await createUser();

function sendSearch(query) {
  return sendRequest(user, 'GET', `/places/search?${new URLSearchParams(query)}`);
}

async function searchRefs(query) {
  const { results } = (await sendSearch(query)).json();
  return results.map(venue => venue.externalRef);
}

describe('GET /places/search', () => {
  it('describes a branch by its address, neighborhood and city', async () => {
    const response = await sendSearch({ q: 'Kumo Ramen', area: 'Portland' });

    expect(response.json().results[0]).toMatchObject({
      name: 'Kumo Ramen',
      address: '418 SE Alder St',
      neighborhood: 'Buckman',
      city: 'Portland',
    });
  });

  it.each([
    ['a prefix', 'mais', 'sample:maison-pluie'],
    ['a prefix of its last word', 'little fo', 'sample:little-fold'],
    ['a later word', 'milpa', 'sample:la-milpa-verde'],
    ['words in another order', 'beto birria', 'sample:birria-don-beto'],
    ['a missing letter', 'lugis', 'sample:luigis'],
    ['transposed letters', 'kmuo sushi', 'sample:kumo-sushi'],
    ['a typo in each word', 'litle fald', 'sample:little-fold'],
    ['missing spaces', 'tacoselfaro', 'sample:tacos-el-faro'],
    ['other case and no accents', '  CREPERIE ', 'sample:creperie-brume'],
    ['its name in another script', 'はやて', 'sample:sushi-hayate'],
    ['its street address', '12 Oak Street', 'sample:luigis'],
    ['its name and street', 'casa sol mississippi', 'sample:casa-sol-mississippi'],
    ['its name and city', 'kumo ramen beaverton', 'sample:kumo-ramen-beaverton'],
  ])('finds a venue by %s', async (_, q, expectedRef) => {
    expect((await searchRefs({ q }))[0]).toBe(expectedRef);
  });

  it('ranks venues in the area above those elsewhere', async () => {
    const refs = await searchRefs({ q: 'sushi', area: 'Tokyo' });

    expect(refs.at(-1)).toBe('sample:kumo-sushi');
  });

  it('ranks the branch in the named neighborhood first', async () => {
    const refs = await searchRefs({ q: 'butter lane', area: 'Sellwood' });

    expect(refs[0]).toBe('sample:butter-lane-bakery-sellwood');
  });

  it('ranks the branch nearest to lat and lon first', async () => {
    const refs = await searchRefs({ q: 'kumo ramen', ...BEAVERTON });

    expect(refs[0]).toBe('sample:kumo-ramen-beaverton');
  });

  it('reports an area that the index does not cover', async () => {
    const response = await sendSearch({ q: 'kumo', area: 'Seattle' });

    expect(response.json().area).toMatchObject({ name: 'Seattle', isCovered: false });
  });

  it.each(['', '%', 'zzzzqqq'])('answers no results for q="%s"', async q => {
    expect(await searchRefs({ q })).toEqual([]);
  });

  it('refuses a query of more than 200 characters', async () => {
    const response = await sendSearch({ q: 'a'.repeat(201) });

    expect(response.statusCode).toBe(400);
  });

  it('answers any text without a server error', async () => {
    const property = fc.asyncProperty(arbitraryPostText, arbitraryPostText, async (q, area) => {
      expect((await sendSearch({ q, area })).statusCode).toBeLessThan(500);
    });

    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});

describe('POST /places/maps-link', () => {
  it('answers the coordinates in the link', async () => {
    const response = await sendRequest(user, 'POST', '/places/maps-link', {
      text: 'geo:45.5,-122.6',
    });

    expect(response.json()).toEqual({ lat: 45.5, lon: -122.6, name: null });
  });

  it('refuses a link without coordinates', async () => {
    const response = await sendRequest(user, 'POST', '/places/maps-link', {
      text: 'geo:0,0?q=Kumo',
    });

    expect([response.statusCode, response.json().code]).toEqual([422, 'unreadable_maps_link']);
  });
});

it('credits the imported data and the gazetteer', async () => {
  const response = await sendRequest(user, 'GET', '/places/attributions');

  expect(response.json().attributions.map(({ text }) => text)).toEqual(
    expect.arrayContaining(['Invented sample venues', expect.stringContaining('GeoNames')]),
  );
});

describe('resolveArea', () => {
  it.each([
    [' portland ', { name: 'Portland', regionCode: 'OR' }],
    ['Portland, Maine', { name: 'Portland', regionCode: 'ME' }],
    ['portland me', { name: 'Portland', regionCode: 'ME' }],
    ['NYC', { name: 'New York City' }],
    ['東京', { name: 'Tokyo' }],
    ['Ginza Tokyo', { name: 'Ginza' }],
    ['Seatle', { name: 'Seattle' }],
  ])('resolves "%s"', async (text, expected) => {
    expect(await resolveArea(db, text)).toMatchObject(expected);
  });

  it('returns null for an unknown area', async () => {
    expect(await resolveArea(db, 'Qwxzville')).toBeNull();
  });
});

describe('findCityAt', () => {
  it.each([
    ['a suburb', BEAVERTON, 'Beaverton'],
    ['a borough', { lat: 40.65, lon: -73.95 }, 'New York City'],
    ['a neighbor across a state border', { lat: 40.728, lon: -74.077 }, 'Jersey City'],
    ['the open sea', { lat: 30, lon: -150 }, null],
  ])('names the city of %s', async (_, point, expected) => {
    expect(await findCityAt(db, point)).toBe(expected);
  });
});

describe('locateVenue', () => {
  it.each([
    ['a unique name', { name: 'kissa aoi' }, 'sample:kissa-aoi'],
    [
      'a name without its type word',
      { name: 'Golden Spoon', area: 'Portland' },
      'sample:golden-spoon-diner',
    ],
    [
      'a branch by its city',
      { name: 'Kumo Ramen', area: 'Beaverton' },
      'sample:kumo-ramen-beaverton',
    ],
    [
      'a branch by its address',
      { name: 'Casa Sol', address: '3645 Hawthorne Boulevard' },
      'sample:casa-sol-hawthorne',
    ],
  ])('locates %s', async (_, description, externalRef) => {
    expect(await locateVenue(db, description)).toMatchObject({ externalRef });
  });

  it.each([
    ['branches that nothing separates', { name: 'Casa Sol', area: 'Portland' }],
    ['a namesake in another city', { name: 'Little Fold', area: 'Tokyo' }],
    ['a namesake at another address', { name: 'Little Fold', address: '1 Elm St' }],
    ['an unknown area', { name: 'Little Fold', area: 'Qwxzville' }],
    ['a part of a name', { name: 'Maison', area: 'Portland' }],
  ])('returns null for %s', async (_, description) => {
    expect(await locateVenue(db, description)).toBeNull();
  });
});

it('lists venue names nearest first', async () => {
  expect(await listVenueNames(db, BEAVERTON, 1)).toEqual(['Kumo Ramen']);
});

it('lists covered cities by population', async () => {
  expect(await listCoveredCityNames(db, 1)).toEqual(['Tokyo']);
});

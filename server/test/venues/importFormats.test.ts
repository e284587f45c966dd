import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { importVenues } from '../../src/venues/import/importVenues.js';
import { db } from '../support/testDatabase.js';
import {
  formatLines,
  getVenue,
  importRows,
  searchNames,
  VENUE,
  writeInput,
} from './importSupport.js';

/** invented.osm, converted with Osmium. */
const OSM_PATH = join(import.meta.dirname, 'fixtures/invented.osm.pbf');

async function serveOnLoopback(statusCode, body) {
  const server = createServer((_, response) => response.writeHead(statusCode).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return `http://127.0.0.1:${server.address().port}`;
}

describe('NDJSON', () => {
  it.each([
    ['plain', formatLines([VENUE]), '.ndjson'],
    ['gzipped', gzipSync(formatLines([VENUE])), '.ndjson.gz'],
    ['with a BOM, CRLF and blank lines', `\uFEFF${formatLines([VENUE])}\r\n\r\n`, '.ndjson'],
    ['with quoted numbers', formatLines([{ ...VENUE, lat: '45.5', lon: ' -122.6' }]), '.jsonl'],
  ])('imports a file %s', async (_, content, extension) => {
    await importVenues(db, await writeInput(content, extension));

    expect(await searchNames('kumo')).toEqual(['Kumo Ramen']);
  });

  it('imports from a URL', async () => {
    const origin = await serveOnLoopback(200, gzipSync(formatLines([VENUE])));

    expect(await importVenues(db, `${origin}/venues.ndjson.gz?v=1`)).toMatchObject({ added: 1 });
  });

  it('names the HTTP status of a failed download', async () => {
    const origin = await serveOnLoopback(404, '');

    await expect(importVenues(db, `${origin}/venues.ndjson`)).rejects.toThrow('HTTP status 404');
  });

  it.each(['missing.ndjson', 'missing.ndjson.gz', 'missing.osm.pbf'])('rejects %s', async name => {
    await expect(importVenues(db, name)).rejects.toThrow('ENOENT');
  });

  it('rejects a truncated gzip file', async () => {
    const path = await writeInput(gzipSync(formatLines([VENUE])).subarray(0, 30), '.gz');

    await expect(importVenues(db, path)).rejects.toThrow('unexpected end of file');
  });

  it.each([
    ['{"name":', 'invalid JSON'],
    [{ ...VENUE, name: ' ' }, 'name: '],
    [{ ...VENUE, lat: 91 }, 'lat: '],
    [{ ...VENUE, lon: '' }, 'lon: '],
    [{ ...VENUE, lat: 0, lon: 0 }, 'both 0'],
  ])('skips the row %j, and reports its line and cause', async (row, cause) => {
    const onSkip = vi.fn();

    const counts = await importRows([VENUE, row], { onSkip });

    expect(counts).toMatchObject({ added: 1, skipped: 1 });
    expect(onSkip).toHaveBeenCalledWith('line 2', expect.stringContaining(cause));
  });

  it('reports progress after each batch', async () => {
    const onProgress = vi.fn();

    await importRows(Array(2001).fill('{}'), { onProgress });

    expect(onProgress).toHaveBeenCalledWith(2000);
  });

  it.each([
    ['shows an ALL-CAPS name in normal case', { name: 'KUMO RAMEN' }, { name: 'Kumo Ramen' }],
    ['assigns the city at the coordinates', {}, { city: 'Portland' }],
    [
      "uses the gazetteer's name of a city",
      { city: 'New York', lat: 40.7, lon: -74 },
      { city: 'New York City' },
    ],
    ['completes a bare domain', { website: 'example.com' }, { website: 'https://example.com' }],
    ['drops a website of another scheme', { website: 'javascript:void(0)' }, { website: null }],
  ])('%s', async (_, fields, expected) => {
    await importRows([{ ...VENUE, ...fields }]);

    expect(await getVenue('osm:n1')).toMatchObject(expected);
  });

  it.each([
    ['星空食堂', 'hoshizora shokudo'],
    ['하늘국수', 'haneul guksu'],
  ])('finds %s by its romanization', async (name, query) => {
    await importRows([{ ...VENUE, name }]);

    expect(await searchNames(query)).toEqual([name]);
  });
});

describe('Overture GeoJSONSeq', () => {
  const createFeature = properties => ({
    type: 'Feature',
    id: 'a1',
    geometry: { type: 'Point', coordinates: [-122.6614, 45.5179] },
    properties: {
      names: { primary: 'Baan Mali' },
      addresses: [{ freeform: '9 Oak St', postcode: '97214' }],
      ...properties,
    },
  });

  it.each([
    { categories: { main: 'thai_restaurant' } },
    { categories: { primary: 'thai_restaurant' } },
    { taxonomy: { primary: 'thai_restaurant' } },
  ])('imports a place with %j', async properties => {
    await importRows([`\x1e${JSON.stringify(createFeature(properties))}`]);

    expect(await getVenue('overture:a1')).toMatchObject({
      name: 'Baan Mali',
      lat: 45.5179,
      address: '9 Oak St, 97214',
      cuisine: 'thai',
    });
  });

  it.each([
    { categories: { primary: 'barber' } },
    { categories: { primary: 'cafe' }, operating_status: 'permanently_closed' },
  ])('omits a place with %j', async properties => {
    expect(await importRows([createFeature(properties)])).toMatchObject({ added: 0 });
  });

  it('names the expected format for a FeatureCollection', async () => {
    const onSkip = vi.fn();

    await importRows([{ type: 'FeatureCollection', features: [] }], { onSkip });

    expect(onSkip).toHaveBeenCalledWith('line 1', expect.stringContaining('GeoJSONSeq'));
  });
});

describe('.osm.pbf', () => {
  it('imports a node with its tags and neighborhood', async () => {
    await importVenues(db, OSM_PATH);

    expect(await getVenue('osm:n1')).toMatchObject({
      name: 'Kumo Ramen',
      address: '418 Southeast Alder Street, 97214',
      cuisine: 'ramen',
      neighborhood: 'Buckman',
    });
  });

  it('positions a way at its center', async () => {
    await importVenues(db, OSM_PATH);

    expect(await getVenue('osm:w1')).toMatchObject({
      lat: expect.closeTo(45.5271, 5),
      lon: expect.closeTo(-122.6831, 5),
    });
  });

  it('reports the food elements that it cannot use, and no others', async () => {
    const onSkip = vi.fn();

    await importVenues(db, OSM_PATH, { onSkip });

    expect(onSkip.mock.calls).toEqual([
      ['node 2', 'no name tag'],
      ['way 2', 'its nodes are not in the file'],
    ]);
  });

  it.each([
    ['a truncated file', bytes => bytes.subarray(0, -20)],
    ['a corrupt file', bytes => bytes.fill(0, 120, 200)],
    ['a file of another format', () => '<html>Not found</html>'],
  ])('rejects %s', async (_, damageFile) => {
    const path = await writeInput(damageFile(await readFile(OSM_PATH)), '.osm.pbf');

    await expect(importVenues(db, path)).rejects.toThrow('as an .osm.pbf file');
  });
});

import { expect, it } from 'vitest';
import { parseMapsLinkCoordinates } from '../../src/venues/mapsLinks.js';

it.each([
  'https://www.google.com/maps/@45.52,-122.66,17z',
  'https://www.google.com/maps/search/?api=1&query=45.52%2C-122.66',
  'https://www.google.com/maps/search/45.52,+-122.66?entry=tts',
  'https://maps.apple.com/?ll=45.52,-122.66',
  'https://maps.apple.com/place?coordinate=45.52,-122.66',
  'https://www.openstreetmap.org/?mlat=45.52&mlon=-122.66#map=12/40.1/-100.1',
  'https://www.openstreetmap.org/#map=19/45.52/-122.66',
  'geo:0,0?q=45.52,-122.66',
  'geo:45.52,-122.66',
  ' (45.52, -122.66) ',
  '100% worth it https://waze.com/ul?ll=45.52,-122.66 see you',
])('reads the coordinates of %s', text => {
  expect(parseMapsLinkCoordinates(text)).toEqual({ lat: 45.52, lon: -122.66, name: null });
});

it('prefers the marker of a Google Maps link to its viewport', () => {
  const link = 'https://www.google.com/maps/place/Kumo/@45.1,-122.1,17z/data=!3d45.52!4d-122.66';

  expect(parseMapsLinkCoordinates(link)).toMatchObject({ lat: 45.52, lon: -122.66 });
});

it.each([
  'https://www.google.com/maps/place/Fern+%26+Flint/@45.52,-122.66,17z',
  'https://maps.apple.com/?ll=45.52,-122.66&q=Fern%20%26%20Flint&t=m',
])('reads the name in %s', link => {
  expect(parseMapsLinkCoordinates(link).name).toBe('Fern & Flint');
});

it.each(['https://maps.app.goo.gl/AbC123', 'geo:0,0?q=Kumo', 'geo:95.1,10.2', 'Kumo Ramen', ''])(
  'finds no coordinates in "%s"',
  text => {
    expect(parseMapsLinkCoordinates(text)).toBeNull();
  },
);

import { describe, expect, it } from 'vitest';
import { parseItinerary } from '../../src/itineraries/parseItinerary.js';
import { buildPrompt } from '../../src/itineraries/prompt.js';
import { getRefusalReason, parseOutline, readAnswer } from './outline.js';

function parseStop(line) {
  return parseItinerary(`Day 1\n${line}`).days[0].stops[0];
}

function buildJson(stop, fields = {}) {
  return JSON.stringify({
    title: 'Trip',
    days: [{ date: '2027-04-03', stops: [stop] }],
    ...fields,
  });
}

describe('text', () => {
  it.each([
    ["- 12 am Luigi's", '00:00'],
    ["- 12:15 p.m. Luigi's", '12:15'],
    ["- 11–1 pm Luigi's", '11:00'],
    ["- Luigi's (7:30pm)", '19:30'],
    ["- 7:30 Dinner at Luigi's", '19:30'],
    ["- Luigi's, open until 10 pm", undefined],
    ["- Luigi's – slices from $4.50", undefined],
    ["- Luigi's – allow 2h", undefined],
  ])('reads the time of "%s" as %s', (line, expectedTime) => {
    const { name, time } = parseStop(line);

    expect({ name, time }).toEqual({ name: "Luigi's", time: expectedTime });
  });

  it('keeps the meal and the description as the note', () => {
    expect(parseStop('- Lunch at **Kumo Ramen** – spicy miso\n  - Cash only').note).toBe(
      'Lunch · spicy miso · Cash only',
    );
  });

  it('reads a labelled address', () => {
    expect(parseStop('- Kumo Ramen\n  - Address: 418 SE Alder St').address).toBe('418 SE Alder St');
  });

  it('lists the lines that are not part of a day', () => {
    expect(parseItinerary(readAnswer('spanish')).skippedTexts).toEqual([
      '¡Claro! Aquí tienes un plan para tu escapada.',
      'Consejos prácticos',
      'Reserva con antelación.',
      '¡Buen viaje!',
    ]);
  });

  it('returns to the day after a list of tips', () => {
    const text = "## Day 1\n- Kumo Ramen\n\n**Tips:**\n- Bring cash.\n\n**Evening**\n- Luigi's";

    expect(parseOutline(text)).toEqual([['Kumo Ramen', "Luigi's"]]);
  });

  it('reads a plan for one day that has no day heading', () => {
    expect(parseOutline("Lunch: Kumo Ramen\nDinner: Luigi's")).toEqual([['Kumo Ramen', "Luigi's"]]);
  });

  it('reads a flight that lands at an earlier local time on the same date', () => {
    expect(parseItinerary(readAnswer('numbered-with-bookings')).flights).toMatchObject([
      {
        flightNo: 'UA 79',
        depart: { airportCode: 'NRT', date: '2027-04-08', time: '19:53' },
        arrive: { airportCode: 'EWR', date: '2027-04-08', time: '18:59' },
      },
    ]);
  });

  it('reads table rows that were copied without their header', () => {
    expect(parseOutline("Day 1\n| 13:00 | Kumo Ramen |\n| 19:00 | Luigi's |")).toEqual([
      ['13:00 Kumo Ramen', "19:00 Luigi's"],
    ]);
  });

  it('reads a CSV table', () => {
    const text = '```csv\nDay,Time,Place\n1,13:00,Kumo Ramen\n2,19:00,"Salt & Straw"\n```';

    expect(parseOutline(text)).toEqual([['13:00 Kumo Ramen'], ['19:00 Salt & Straw']]);
  });

  it('reads no flight from a line that names the destination first', () => {
    expect(parseItinerary(readAnswer('nested-list')).flights).toEqual([]);
  });

  it('reads a labelled hotel', () => {
    expect(parseItinerary(readAnswer('numbered-with-bookings')).hotels).toMatchObject([
      { hotelName: 'Hotel Kawabe', note: '2 nights, Kuramae' },
    ]);
  });
});

describe('JSON', () => {
  it('ignores the prompt when it is pasted together with the answer', () => {
    const text = `${buildPrompt('en', [])}\n\n${buildJson({ name: "Luigi's" })}`;

    expect(parseOutline(text)).toEqual([["Luigi's"]]);
  });

  it('lists a field that the format lacks', () => {
    const text = buildJson({ name: "Luigi's" }, { alternatives: [{ name: 'Kumo Ramen' }] });

    expect(parseItinerary(text).skippedTexts).toEqual(['alternatives: Kumo Ramen']);
  });

  it('keeps a stop whose time is invalid, and lists the time', () => {
    const itinerary = parseItinerary(buildJson({ name: "Luigi's", time: '25:00' }));

    expect(itinerary).toMatchObject({
      days: [{ stops: [{ name: "Luigi's" }] }],
      skippedTexts: ['time: 25:00'],
    });
  });

  it('keeps a hotel whose check-out precedes its check-in, and lists the date', () => {
    const hotel = { name: 'Hotel Alder', checkIn: '2027-04-03', checkOut: '2027-04-01' };

    const itinerary = parseItinerary(buildJson({ name: "Luigi's" }, { hotels: [hotel] }));

    expect(itinerary).toMatchObject({
      hotels: [{ hotelName: 'Hotel Alder', checkOut: { date: null } }],
      skippedTexts: ['date: 2027-04-01'],
    });
  });
});

describe('refusals', () => {
  it.each([
    ['an empty text', ' \n', 'no_stops'],
    ['a reply without a plan', 'Happy to help! Where are you going?', 'no_stops'],
    ['a link to a conversation', 'https://assistant.example/share/123', 'link_only'],
    ['the prompt itself', buildPrompt('es', []), 'prompt_only'],
    ['JSON that is cut off', readAnswer('fenced-json').slice(0, 400), 'truncated_json'],
    ['a stop without a name', buildJson({ time: '09:00' }), 'invalid_json'],
    [
      'two different plans',
      `${buildJson({ name: 'A' })} or ${buildJson({ name: 'B' })}`,
      'several_trips',
    ],
    ['51 stops in one day', `Day 1\n${'- Kumo Ramen\n'.repeat(51)}`, 'too_long'],
    ['a trip of 91 days', 'Day 1\n- Kumo Ramen\nDay 91\n- Kumo Ramen', 'too_long'],
    ['more than 50,000 characters', 'a '.repeat(25_001), 'too_long'],
  ])('refuses %s', (_, text, expectedReason) => {
    expect(getRefusalReason(text)).toBe(expectedReason);
  });
});

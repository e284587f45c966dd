import { describe, expect, it } from 'vitest';
import { parseItinerary } from '../../src/itineraries/parseItinerary.js';
import { buildPrompt } from '../../src/itineraries/prompt.js';
import { getRefusalReason, parseOutline, readAnswer } from './outline.js';

const DATED_DAY = '## Day 1 – April 3, 2027\n- Kumo Ramen';
const EXPECTED_HOTEL = {
  hotelName: 'Casa Kawabe',
  checkIn: { date: '2027-04-03' },
  checkOut: { date: '2027-04-05' },
};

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
    ["- Noon – Luigi's", '12:00'],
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

  it('reads table rows that were copied without their header', () => {
    expect(parseOutline("Day 1\n| 13:00 | Kumo Ramen |\n| 19:00 | Luigi's |")).toEqual([
      ['13:00 Kumo Ramen', "19:00 Luigi's"],
    ]);
  });
});

describe('stop names', () => {
  it.each([
    ['Visit Casa Batlló and Casa Milà.[2]', ['Casa Batlló', 'Casa Milà']],
    ['Roman Forum & Palatine Hill', ['Roman Forum', 'Palatine Hill']],
    ['Victoria and Albert Museum', ['Victoria and Albert Museum']],
    ['Cross the Ponte Vecchio and visit Palazzo Pitti.', ['Ponte Vecchio', 'Palazzo Pitti']],
    ['Tour Sagrada Família with timed tickets.', ['Sagrada Família']],
    ['Tour Eiffel', ['Tour Eiffel']],
    ['Street food on Yaowarat Road.', ['Yaowarat Road']],
    ['Lunch at Oink on Victoria Street', ['Oink']],
    ['Try the apple pie at **Winkel 43**.', ['Winkel 43']],
    ['Try Bistecca alla Fiorentina at Sostanza.', ['Sostanza']],
    ['Walk through Gion. You might spot a Geiko.', ['Gion']],
    ['Excursión a Toledo', ['Toledo']],
    ['**Lunch Recommendation:** **Nomad**', ['Nomad']],
    ['**Option A: Agafay Desert.** Camel rides.', ['Agafay Desert']],
    ['Restaurant: Suerte', ['Suerte']],
  ])('reads "%s" as %j', (line, expectedNames) => {
    expect(parseOutline(`Day 1\n- ${line}`)).toEqual([expectedNames]);
  });

  it('splits a table cell that lists places', () => {
    const text = '| Day | Morning |\n|---|---|\n| 1 | Hagia Sophia, Blue Mosque |';

    expect(parseOutline(text)).toEqual([['Hagia Sophia', 'Blue Mosque']]);
  });

  it.each([
    ['a nested sentence', '    - Arrive early to see the Mona Lisa.'],
    ["a day's budget", 'Estimated total: $450 per person'],
    ['the labels of sources', 'lonelyplanet\n+1'],
    ['a purchase', '\n👉 Get a **Navigo** card on arrival.'],
    ['a closing section', '\nImportant Reminders\nMuseums close on Mondays.'],
    ['a flight', '- Flight AF 22 CDG → JFK'],
  ])('reads no stop from %s', (_, text) => {
    expect(parseOutline(`Day 1\n- Louvre\n${text}`)).toEqual([['Louvre']]);
  });
});

describe('flights', () => {
  it.each([
    ['one line', 'UA 78, NRT 19:53 → EWR 18:59, April 8, 2027'],
    ['a date without a year', 'April 8: UA 2031, NRT to EWR, 7:53 PM – 6:59 PM'],
    ['a numeric date', 'Vuelo: UA 78, NRT 19:53 → EWR 18:59, 08/04'],
    ['several lines', '**Return – April 8**\n- UA 78\n- Depart: NRT 19:53\n- Arrive: EWR 18:59'],
  ])('reads a flight from %s', (_, text) => {
    expect(parseItinerary(`${text}\n\n${DATED_DAY}`).flights).toMatchObject([
      {
        depart: { airportCode: 'NRT', date: '2027-04-08', time: '19:53' },
        arrive: { airportCode: 'EWR', date: '2027-04-08', time: '18:59' },
      },
    ]);
  });

  it('dates an overnight flight from the day that lists it', () => {
    expect(parseItinerary(`${DATED_DAY}\n- SK 910 EWR 17:30 → CPH 07:15`).flights).toMatchObject([
      { depart: { date: '2027-04-03' }, arrive: { date: '2027-04-04' } },
    ]);
  });

  it('reads no flight from a line that names the destination first', () => {
    expect(parseItinerary(readAnswer('nested-list')).flights).toEqual([]);
  });
});

describe('hotels', () => {
  it.each([
    'Hotel: Casa Kawabe (April 3–5)',
    'Stay: Casa Kawabe April 3 to April 5',
    'Alojamiento: Casa Kawabe, del 3 al 5 de abril',
    '## Hotel\n- **Casa Kawabe**\n- Check-in: April 3, 3:00 PM\n- Check-out: April 5',
  ])('reads the name and dates in %j', text => {
    expect(parseItinerary(`${text}\n\n${DATED_DAY}`).hotels).toMatchObject([EXPECTED_HOTEL]);
  });

  it('dates a hotel from the days of its check-in and check-out', () => {
    const text = `${DATED_DAY}\n- Check in at Casa Kawabe\n## Day 3\n- Check out of the hotel`;

    expect(parseItinerary(text).hotels).toMatchObject([EXPECTED_HOTEL]);
  });

  it.each([
    ['April 3–5', 1],
    ['April 8–9', 2],
  ])('reads a hotel that is named again for %s as %i stays', (dates, expectedCount) => {
    const text = `Hotel: Kawabe, April 3–5\nHotel: Kawabe, ${dates}\n${DATED_DAY}`;

    expect(parseItinerary(text).hotels).toHaveLength(expectedCount);
  });

  it.each(['Stay: Shibuya or Shinjuku', '## Accommodation\n- Luxury: Aman Tokyo'])(
    'reads no hotel from the suggestion %j',
    text => {
      expect(parseItinerary(`${DATED_DAY}\n\n## Tips\n${text}`).hotels).toEqual([]);
    },
  );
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

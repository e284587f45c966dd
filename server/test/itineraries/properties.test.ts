import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseItinerary } from '../../src/itineraries/parseItinerary.js';
import { getRefusalReason, parseOutline, readAnswer } from './outline.js';

const RUN_OPTIONS = { seed: 20270109, numRuns: 60 };
const FRAGMENTS = [
  ...['\0', '\ud800', '\udfff', '\n', '\n\n', '\t', ' ', '**', '|', '- ', '## ', ': ', ' – ', ', '],
  ...['(', ')', '[', ']', '{"days":', '{//', '}', '"', '```', '> ', '→', '🍜', '.', '1'],
  ...['A ', 'A de ', 'at ', 'Lunch', 'Tips', 'Kumo Ramen'],
  ...['Day 1', 'Día 2', 'April 3', '03/04', 'Friday', '9:00', '7 pm'],
];

const noise = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary', maxLength: 3 })), {
    maxLength: 40,
    size: 'max',
  })
  .map(fragments => fragments.join(''));

const corruptedAnswer = fc
  .tuple(
    fc.constantFrom('headings-and-bullets', 'table', 'spanish', 'fenced-json').map(readAnswer),
    fc.nat(500),
    noise,
  )
  .map(([text, index, insertion]) => text.slice(0, index) + insertion + text.slice(index));

it('parses or refuses any text without another error', () => {
  fc.assert(
    fc.property(fc.oneof(noise, corruptedAnswer), text => void getRefusalReason(text)),
    RUN_OPTIONS,
  );
});

it('returns no text that PostgreSQL rejects', () => {
  const property = fc.property(corruptedAnswer, text => {
    fc.pre(!getRefusalReason(text));

    expect(JSON.stringify(parseItinerary(text))).not.toMatch(/\\u0000|\\ud[89a-f]/);
  });

  fc.assert(property, RUN_OPTIONS);
});

it('keeps a word in the trip or lists it as skipped, wherever its line is inserted', () => {
  const lines = readAnswer('parts-of-day').split('\n');
  const lineStart = fc
    .array(fc.constantFrom(...FRAGMENTS), { maxLength: 3 })
    .map(parts => parts.join(''));
  const property = fc.property(fc.nat(lines.length), lineStart, (index, prefix) => {
    const text = lines.toSpliced(index, 0, `${prefix} Zanzibar`).join('\n');
    fc.pre(!getRefusalReason(text));

    const { title, days, skippedTexts } = parseItinerary(text);

    expect(JSON.stringify([title, days.map(day => day.stops), skippedTexts])).toContain('Zanzibar');
  });

  fc.assert(property, RUN_OPTIONS);
});

it('finds every stop in any combination of heading, bullet and stop styles', () => {
  const name = fc.constantFrom(
    'Kumo Ramen',
    "Luigi's",
    'Café de Flore',
    'Salt & Straw',
    'Breakfast Club',
    'Saturday Market',
    '一蘭',
  );
  const property = fc.property(
    fc.array(fc.array(name, { minLength: 1, maxLength: 4 }), { minLength: 1, maxLength: 4 }),
    fc.constantFrom(
      '## Day N',
      '**Day N: Downtown**',
      'Día N',
      'DAY N -',
      '### 📅 Day N (Old Town)',
    ),
    fc.constantFrom('- ', '* ', '1. ', '\t•\t', ''),
    fc.constantFrom(
      'NAME',
      '**NAME**',
      'Lunch: NAME',
      'Dinner at NAME',
      '**NAME** – worth the wait',
      'NAME (cash only)',
    ),
    (days, headingStyle, bullet, stopStyle) => {
      const lines = days.flatMap((names, index) => [
        headingStyle.replace('N', String(index + 1)),
        ...names.map(stopName => bullet + stopStyle.replace('NAME', stopName)),
      ]);

      expect(parseOutline(lines.join('\n'))).toEqual(days);
    },
  );

  fc.assert(property, RUN_OPTIONS);
});

it.each(['(', '[', '{//', '**', '|', '1', 'A ', 'A de ', 'at A, ', 'April 3', '9:00'])(
  'terminates on the longest lines of %j',
  fragment => {
    const longLine = `- ${fragment.repeat(1900 / fragment.length)}x\n`;

    expect(() => getRefusalReason(`Day 1\n${longLine.repeat(5)}`)).not.toThrow();
  },
);

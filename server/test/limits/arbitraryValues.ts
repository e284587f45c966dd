import fc from 'fast-check';
import { z } from 'zod';
import { arbitraryPostText } from '../support/arbitraryPostText.js';

/** The last three are a NUL byte, a lone surrogate and a truncated escape in a URL's path. */
const arbitraryCharacter = fc.constantFrom(
  ...['\0', '\ud800', '\udfff', 'a', ' ', '\n', "'", '\\', '🍜', 'ﷺ'],
  ...['%00', '%ED%A0%80', '%'],
);

const arbitraryLongText = fc
  .tuple(arbitraryCharacter, fc.constantFrom(20, 60, 100, 200, 1000, 10_000, 50_000, 2_000_000))
  .map(([character, count]) => character.repeat(count));

const arbitraryNumber = fc.oneof(
  fc.constantFrom(0, -1, 89, 90, -90, 180, -180, 1000, Number.MIN_VALUE, -1e-50),
  fc.constantFrom(2 ** 31, 2 ** 53, Number.MAX_VALUE, Infinity, NaN),
  fc.double({ min: -90, max: 90 }),
);

const arbitraryDate = fc.constantFrom(
  ...['0000-01-01', '1899-12-31', '1900-01-01', '1969-12-31'],
  ...['2028-02-29', '2030-02-30', '2199-12-31', '9999-12-31'],
);

const arbitraryTime = fc.constantFrom('00:00', '02:30', '23:59', '24:00', '23:59:60');

const arbitraryUuid = fc.mixedCase(fc.uuid());

function createArbitraryOfSameType(value) {
  if (Number.isFinite(Number(value))) return arbitraryNumber;
  if (z.uuid().safeParse(value).success) return arbitraryUuid;
  if (z.iso.date().safeParse(value).success) return arbitraryDate;
  if (z.iso.time().safeParse(value).success) return arbitraryTime;
  return fc.oneof(
    arbitraryPostText,
    arbitraryLongText,
    arbitraryCharacter.map(character => value + character),
  );
}

/** Mostly of the type of `validValue`, so that many requests pass validation and reach the handler. */
export function createArbitraryReplacement(validValue) {
  const arbitraryOfAnyType = fc.oneof(
    arbitraryPostText,
    arbitraryLongText,
    fc.constantFrom(undefined, null, '', true, 1, [], {}, [[null]]),
  );
  return fc.oneof(
    { arbitrary: createArbitraryOfSameType(validValue), weight: 3 },
    { arbitrary: arbitraryOfAnyType, weight: 1 },
  );
}

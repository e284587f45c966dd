import fc from 'fast-check';

const SIGNIFICANT_PIECES = [
  ...[
    '\0',
    '\ud800',
    '\udc00',
    '\n',
    ' ',
    '@',
    '#',
    '📍',
    '%',
    '\\',
    "'",
    '"',
    '{',
    '&',
    '-',
    '1.',
  ],
  ...[
    'Kumo',
    'Ramen',
    'Casa Sol',
    'Portland',
    'at',
    '418 SE Alder St',
    'はやて',
    '서울',
    'geo:1,2',
  ],
  ...['constructor', '__proto__'],
];

/** Any Unicode, mixed with ill-formed text and the pieces that names and cues are made of. */
export const arbitraryPostText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SIGNIFICANT_PIECES),
    fc.string({ unit: 'binary', maxLength: 3 }),
  ),
  maxLength: 25,
  size: 'max',
});

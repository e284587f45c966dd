import { createExcerpt, splitIntoSegments } from '../clueSegments';

const formatSegments = segments =>
  segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');

it('marks the longest of overlapping matches', () => {
  expect(formatSegments(splitIntoSegments('at Kumo Ramen now', ['Kumo', 'Kumo Ramen']))).toBe(
    'at [Kumo Ramen] now',
  );
});

it('treats regular expression syntax in a match as text', () => {
  expect(formatSegments(splitIntoSegments('at A+B (East)', ['A+B (East)']))).toBe(
    'at [A+B (East)]',
  );
});

it('starts an excerpt shortly before its first match', () => {
  const caption = `${'so good '.repeat(30)}\nfind it at Kumo Ramen`;

  expect(formatSegments(createExcerpt(caption, ['Kumo Ramen']))).toBe(
    '…so good so good find it at [Kumo Ramen]',
  );
});

it('keeps the start of a text without matches', () => {
  const caption = 'so good '.repeat(30).trim();

  expect(formatSegments(createExcerpt(caption, []))).toBe(caption);
});

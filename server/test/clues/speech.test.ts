import { describe, expect, it } from 'vitest';
import { excerptTranscript } from '../../src/clues/speech/excerptTranscript.js';
import { pronounceWords } from '../../src/clues/speech/pronunciation.js';
import { generatePhrases } from '../../src/clues/speech/vocabulary.js';

describe('pronounceWords', () => {
  const dictionary = new Map([['ramen', ['R AA M AH N']]]);

  it("uses the dictionary's pronunciation", () => {
    expect(pronounceWords(['ramen'], dictionary)).toEqual(['R AA M AH N']);
  });

  it('guesses a foreign and an English pronunciation of an unknown word', () => {
    expect(pronounceWords(['kumo', 'ramen'], dictionary)).toEqual([
      'K UW M OW R AA M AH N',
      'K AH M AA R AA M AH N',
    ]);
  });
});

describe('generatePhrases', () => {
  it('holds a permit name as people say it', () => {
    const phrases = [
      ...generatePhrases({ cityNames: [], venueNames: ['FIG & THISTLE CAFÉ, INC.'] }),
    ];

    expect(phrases.at(-1).text).toBe('Fig And Thistle Cafe');
  });
});

describe('excerptTranscript', () => {
  it('keeps the matched names with their introductions', () => {
    const transcript = 'to they we are at Casa Sol in Portland for heard the Little Fold too';

    expect(excerptTranscript(transcript, ['Casa Sol', 'Portland', 'Little Fold'])).toBe(
      'we are at Casa Sol in Portland … Little Fold',
    );
  });

  it.each([[[]], [['#portland (or)']]])(
    'is empty when the transcript has none of %j',
    matchedTexts => {
      expect(excerptTranscript('can the diner in pilot', matchedTexts)).toBe('');
    },
  );
});

import { describe, expect, it } from 'vitest';
import { formatAddressCase, formatNameCase } from '../../src/venues/displayCase.js';
import { normalizeName, splitWords, tokenizeText } from '../../src/venues/names.js';
import { getWordRarity } from '../../src/venues/vocabulary.js';

describe('normalizeName', () => {
  it.each([
    ['case and apostrophes', "LUIGI'S", 'Luigi’s'],
    ['accents', 'Crêperie Brume', 'creperie brume'],
    ['decomposed accents', 'Cre\u0302perie', 'Crêperie'],
    ['spacing and punctuation', ' Casa-Sol! ', 'CasaSol'],
    ['an ampersand', 'Fern & Flint', 'Fern and Flint'],
    ['styled letters', '𝑲𝒖𝒎𝒐 𝐑𝐚𝐦𝐞𝐧', 'Kumo Ramen'],
    ['full-width letters', 'ＫＵＭＯ', 'Kumo'],
    ['the kana script', 'ハヤテ', 'はやて'],
  ])('ignores %s', (_, first, second) => {
    expect(normalizeName(first)).toBe(normalizeName(second));
  });

  it('keeps names without letters apart', () => {
    expect(normalizeName('🍕')).not.toBe(normalizeName('🍜'));
  });
});

describe('tokenizeText', () => {
  it('gives offsets into the original text', () => {
    expect(tokenizeText('🍜 𝑲𝒖𝒎𝒐!')).toEqual([{ word: 'kumo', start: 3, end: 11 }]);
  });

  it('splits Japanese text without spaces', () => {
    expect(splitWords('東京の喫茶')).toEqual(['東京', 'の', '喫茶']);
  });
});

it('ranks an unknown word as rarer than an everyday word', () => {
  expect(getWordRarity('tomoshibi')).toBeGreaterThan(getWordRarity('little'));
});

describe('display case', () => {
  it.each([
    ["LUIGI'S HOUSE OF PIZZA", "Luigi's House of Pizza"],
    ['MCGRADY BBQ NYC', 'McGrady BBQ NYC'],
    ["L'ÉTOILE", "L'Étoile"],
    ['KUMO Ramen', 'KUMO Ramen'],
    ['kumo', 'kumo'],
  ])('shows the name %s as %s', (name, expected) => {
    expect(formatNameCase(name)).toBe(expected);
  });

  it.each([
    ['418 SE ALDER ST, Portland 97214', '418 SE Alder St, Portland 97214'],
    ['25B WEST 3RD AVENUE', '25B West 3rd Avenue'],
    ['W1K 6AB', 'W1K 6AB'],
  ])('shows the address %s as %s', (address, expected) => {
    expect(formatAddressCase(address)).toBe(expected);
  });
});

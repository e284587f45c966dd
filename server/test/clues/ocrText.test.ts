import { describe, expect, it } from 'vitest';
import { isAppLabel } from '../../src/clues/ocr/appLabels.js';
import { joinWords, removeRepeatedReadings } from '../../src/clues/ocr/readings.js';

const createReadings = confidences =>
  Object.entries(confidences).map(([text, confidence]) => ({ text, confidence }));

describe('isAppLabel', () => {
  it.each([
    '9:41',
    '48.2K',
    'Explore Following For You',
    '2,418 likes',
    'View all 57 comments',
    'original sound - chef',
    'TikTok @chef',
    '3 days ago',
  ])('recognizes "%s"', text => {
    expect(isAppLabel(text)).toBe(true);
  });

  it.each([
    'China Live',
    'Friends & Family',
    'Pho 88',
    'Home Slice',
    'NYC',
    'LA',
    'You Mi',
    '一蘭',
  ])('keeps "%s"', text => {
    expect(isAppLabel(text)).toBe(false);
  });
});

describe('joinWords', () => {
  it('drops what an emoji at either end is read as', () => {
    expect(joinWords(createReadings({ '®': 80, Fig: 95, '&': 90, Thistle: 95, wl: 20 })).text).toBe(
      'Fig & Thistle',
    );
  });

  it('puts no spaces between Japanese words', () => {
    expect(joinWords(createReadings({ 麺屋: 90, くも: 90, Tokyo: 90 })).text).toBe(
      '麺屋くも Tokyo',
    );
  });
});

describe('removeRepeatedReadings', () => {
  const getTexts = confidences =>
    removeRepeatedReadings(createReadings(confidences)).map(({ text }) => text);

  it('keeps the most confident of similar readings', () => {
    expect(getTexts({ 'Kumo Ramem': 70, 'Kumo Ramen': 95 })).toEqual(['Kumo Ramen']);
  });

  it('drops the partial readings of text that is typed out', () => {
    expect(getTexts({ 'dinner at Ku': 96, 'dinner at Kumo Ramen': 90 })).toEqual([
      'dinner at Kumo Ramen',
    ]);
  });

  it('keeps different names in their order', () => {
    expect(getTexts({ 'Kumo Sushi': 80, 'Kumo Ramen': 95 })).toEqual(['Kumo Sushi', 'Kumo Ramen']);
  });
});

import type { Size } from '../ffmpeg.js';
import { getWidth, type Box } from './boxes.js';

/** Three letters, two capitals as in "LA", or one letter of another script. */
const MEANINGFUL_TEXT = /\p{L}.*\p{L}.*\p{L}|^\p{Lu}{2}$|(?!\p{sc=Latin})\p{L}/u;
const COUNTER = /\d[\d.,:]*\s?(?:[kmbgdhw]\b|%)?/gi;

/** The English labels of TikTok, Instagram, YouTube and the status bar. */
const APP_LABELS = [
  [
    'for you',
    'following',
    'explore',
    'live',
    'stem',
    'shop',
    'nearby',
    'search',
    'reels',
    'shorts',
  ],
  ['home', 'friends', 'inbox', 'profile', 'subscriptions', 'library', 'you$', 'posts?', 'lte'],
  [
    'follow',
    'subscribe',
    '(?:dis)?likes?',
    'comments?',
    'shares?',
    'views',
    'remix',
    'reply',
    'send',
  ],
  ['view all', 'add (?:a )?comment', 'see translation', '(?:see )?more', 'sponsored'],
  ['(?:minute|hour|day|week)s? ago'],
].flat();
const APP_LABEL = new RegExp(`\\b(?:${APP_LABELS.join('|')})\\b`, 'gi');

/** Lines that the apps complete with an account's name, such as TikTok's watermark. */
const ACCOUNT_LINE = /original (?:sound|audio)|^liked by |^\S{0,2} ?tik ?tok(?: @.*| \S+)?$/i;

/** A phone's screen is taller than a 9:16 video. */
const MIN_SCREEN_ASPECT_RATIO = 1.9;
// Fractions of the screen's height or width.
const STATUS_BAR_BOTTOM = 0.05;
const TAB_BAR_TOP = 0.92;
const BUTTON_COLUMN_LEFT = 0.85;
const MAX_CONTROL_WIDTH = 0.2;

/** Whether `line` is in a screenshot's status bar, tab bar or button column, in any language. */
export function isAppControl(line: Box, { width, height }: Size): boolean {
  const isAtEdge =
    line.bottom < STATUS_BAR_BOTTOM * height ||
    line.top > TAB_BAR_TOP * height ||
    line.left > BUTTON_COLUMN_LEFT * width;
  return (
    height > MIN_SCREEN_ASPECT_RATIO * width &&
    isAtEdge &&
    getWidth(line) < MAX_CONTROL_WIDTH * width
  );
}

/** Whether `text` holds nothing but the video app's own labels and counters. */
export function isAppLabel(text: string): boolean {
  const remainder = text.replace(COUNTER, '').replace(APP_LABEL, '');
  return !MEANINGFUL_TEXT.test(remainder) || ACCOUNT_LINE.test(text);
}

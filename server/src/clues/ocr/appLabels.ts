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

/** Whether `text` holds nothing but the video app's own labels and counters. */
export function isAppLabel(text: string): boolean {
  const remainder = text.replace(COUNTER, '').replace(APP_LABEL, '');
  return !MEANINGFUL_TEXT.test(remainder) || ACCOUNT_LINE.test(text);
}

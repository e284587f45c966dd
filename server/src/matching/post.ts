import type { Clues } from '../clues/clues.js';
import {
  findBlockAddresses,
  parsePostcodes,
  parseStreetAddresses,
  parseStreets,
  type Postcode,
  type StreetAddress,
} from '../venues/addresses.js';
import { parseMapsLinkCoordinates, type MapsLocation } from '../venues/mapsLinks.js';
import { normalizeName, type TextRange } from '../venues/names.js';

/** The platforms limit a caption to 5,000 characters or fewer. */
const MAX_CHANNEL_LENGTH = 8000;
const MAX_ADDRESS_COUNT = 40;

export type Channel = 'caption' | 'subtitles' | 'speech' | 'ocr' | 'locationTag';

/** The clues as one text, so that a range identifies a position in any channel. */
export interface Post {
  text: string;
  sections: { channel: Channel; start: number }[];
  addresses: StreetAddress[];
  blockAddresses: TextRange[];
  streets: string[];
  postcodes: Postcode[];
  mapsLocation: MapsLocation | null;
  creatorKey: string | undefined;
}

export function createPost(clues: Clues): Post {
  const mapsLocation = parseMapsLinkCoordinates(clues.caption.slice(0, MAX_CHANNEL_LENGTH));
  const channelTexts: [Channel, string][] = [
    ['caption', clues.caption],
    [clues.transcriptOrigin === 'speech_recognition' ? 'speech' : 'subtitles', clues.transcript],
    ['ocr', clues.ocrText],
    ['locationTag', [...clues.locationHints, mapsLocation?.name ?? ''].join('\n')],
  ];
  let text = '';
  const sections = channelTexts.map(([channel, channelText]) => {
    const start = text.length;
    text += `${channelText.slice(0, MAX_CHANNEL_LENGTH).toWellFormed()}\n\n`;
    return { channel, start };
  });
  return {
    text,
    sections,
    addresses: parseStreetAddresses(text).slice(0, MAX_ADDRESS_COUNT),
    blockAddresses: findBlockAddresses(text).slice(0, MAX_ADDRESS_COUNT),
    streets: parseStreets(text),
    postcodes: parsePostcodes(text).slice(0, MAX_ADDRESS_COUNT),
    mapsLocation,
    creatorKey: clues.creatorHandle && normalizeName(clues.creatorHandle),
  };
}

export function getChannelAt(post: Post, offset: number): Channel {
  return post.sections.findLast(section => section.start <= offset)?.channel ?? 'caption';
}

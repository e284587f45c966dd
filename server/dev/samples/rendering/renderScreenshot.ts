import { encodeXML } from 'entities';
import sharp from 'sharp';
import { createSvg } from './artwork.js';
import { DEFAULT_FONT_FAMILY } from './overlays.js';

export const SCREENSHOT_SIZE = { width: 1080, height: 2340 };

const TAB_LABELS = ['Home', 'Friends', '+', 'Inbox', 'Profile'];
const COUNTERS = ['12.4K', '208', '1,930'];

/** Draws a video app's labels, counters and `captionLines` over an image of SCREENSHOT_SIZE. */
export function renderScreenshot(image: Buffer, captionLines: string[]): Promise<Buffer> {
  const caption = captionLines.map(
    (line, index) => `<text x="40" y="${2030 + index * 58}">${encodeXML(line)}</text>`,
  );
  const counters = COUNTERS.map(
    (count, index) => `<text x="990" y="${1640 + index * 130}">${count}</text>`,
  );
  const tabs = TAB_LABELS.map(
    (label, index) => `<text x="${108 + index * 216}" y="2270">${label}</text>`,
  );
  const input = createSvg(
    SCREENSHOT_SIZE,
    `<linearGradient id="scrim" x2="0" y2="1">
       <stop stop-opacity="0"/><stop offset="1" stop-opacity="0.75"/>
     </linearGradient>
     <rect y="1800" width="100%" height="390" fill="url(#scrim)"/>
     <rect y="2190" width="100%" height="150"/>
     <g font-family="${DEFAULT_FONT_FAMILY}" font-size="40" fill="white">
       <text x="80" y="90" font-weight="600">9:41</text>
       <g font-weight="600" text-anchor="middle">
         <text x="420" y="200">Following</text><text x="660" y="200">For You</text>
       </g>
       ${caption.join('')}
       <g font-size="30" text-anchor="middle">${counters.join('')}${tabs.join('')}</g>
     </g>`,
  );
  return sharp(image).composite([{ input }]).jpeg({ quality: 80 }).toBuffer();
}

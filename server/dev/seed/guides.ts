import type { Queryable } from '../../src/db/client.js';
import { readGuideFile } from '../../src/guides/guideFile.js';
import { publishGuide } from '../../src/guides/publishGuide.js';

/** The catalog shows the last one first. */
const SAMPLE_GUIDE_NAMES = ['slow-portland-mornings', 'tokyo-by-the-bowl', 'portland-after-dark'];

/** Requires the sample place index. */
export async function seedGuides(db: Queryable): Promise<void> {
  for (const name of SAMPLE_GUIDE_NAMES) {
    const path = new URL(`../samples/guides/${name}.json`, import.meta.url);
    await publishGuide(db, await readGuideFile(path));
  }
}

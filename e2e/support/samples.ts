import path from 'node:path';
import type { SampleScreenshotName } from '../../server/dev/samples/screenshots';
import { createServerClient } from './users';

/** `name` is a key of `SAMPLE_POSTS` in server/dev/samples/posts.ts. */
export async function getSampleLink(name: string): Promise<string> {
  const { data } = await createServerClient().get<{ links: { id: string; url: string }[] }>(
    '/dev/samples',
  );
  const link = data.links.find(({ id }) => id === name);
  if (!link) throw new Error(`No sample post has the name "${name}"`);
  return link.url;
}

export function getScreenshotPath(name: SampleScreenshotName): string {
  return path.resolve(__dirname, `../../server/dev/samples/media/screenshot-${name}.jpg`);
}

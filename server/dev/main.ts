import { fileURLToPath } from 'node:url';
import { findMissingExecutables } from '../src/clues/executables.js';
import { createYtDlpVideoFetcher } from '../src/clues/fetching/ytDlpVideoFetcher.js';
import { mediaSettingsSchema } from '../src/clues/mediaSettings.js';
import { runService } from '../src/operations/lifecycle.js';
import { prepareDevDatabase } from './localDatabase.js';
import { createSampleLink } from './samples/posts.js';
import { createSampleVideoFetcher } from './sampleVideoFetcher.js';
import { DEV_PASSWORD, TEST_LOGINS } from './seed/users.js';
import { startDevServer } from './startDevServer.js';

const PREVIEW_URL = 'http://localhost:5173';
const REGION_URL = 'https://download.geofabrik.de/north-america/us/oregon-latest.osm.pbf';

function formatInstructions(apiUrl: string): string {
  const loginLines = TEST_LOGINS.map(
    ({ email, description }) => `  ${email.padEnd(22)}${description}`,
  );
  return `
Bitepin is running.
  Preview  ${PREVIEW_URL}
  API      ${apiUrl}

Sign in with any address (its code is printed here), or with the password ${DEV_PASSWORD}:
${loginLines.join('\n')}

Add this sample link, which needs no internet access:
  ${createSampleLink('captionOnly')}

The sample venues are invented. To load a real region:
  npm --prefix server run --silent cli -- import-venues ${REGION_URL}
`;
}

await runService(async () => {
  const mediaSettings = mediaSettingsSchema.parse(process.env);
  for (const executable of findMissingExecutables(mediaSettings)) {
    console.warn(
      `${executable} was not found; videos are analyzed without the clues that need it.`,
    );
  }

  console.log('Starting the server. The first start also analyzes the sample videos.');
  const server = await startDevServer({
    databaseUrl: await prepareDevDatabase(),
    dataDirectory: fileURLToPath(new URL('../.data', import.meta.url)),
    host: process.env.HOST,
    port: Number(process.env.PORT ?? 3000),
    videoFetcher: createSampleVideoFetcher(createYtDlpVideoFetcher(mediaSettings)),
    onEmail: ({ to, code }) => console.log(`Code for ${to}: ${code}`),
  });
  console.log(formatInstructions(server.url));
  return server;
});

import { readdir } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { beforeAll, expect, it } from 'vitest';
import { seedPlaces } from '../../dev/seed/places.js';
import { seedTrips } from '../../dev/seed/trips.js';
import { connectAssistant } from '../assistant/oauthFlow.js';
import { receiveCode, submitCode } from '../auth/authRequests.js';
import { createReceipt, sendReceipt } from '../billing/billingFixtures.js';
import { createGuide } from '../guides/guideFixtures.js';
import { analyzeSample, submitScreenshot } from '../sources/sourceRequests.js';
import { importSampleIndex } from '../support/sampleIndex.js';
import {
  app,
  createUser,
  dependencies,
  filesDirectory,
  runDelayedJobs,
  sendRequest,
} from '../support/testApp.js';
import { db } from '../support/testDatabase.js';

/** Every table that is not listed here must receive rows from `populateAccount`. */
const TABLES_WITHOUT_USER_DATA = [
  'area_keys',
  'areas',
  'assistant_clients',
  'guide_places',
  'guides',
  'publishers',
  'venue_keys',
  'venues',
];

/** These also gain rows that belong to an OAuth client or an IP address, which remain. */
const TABLES_WITH_CLIENT_DATA = ['assistant_clients', 'rate_limits'];

/** Maps the name of each table in `schemaName` to its sorted rows, as text. */
async function dumpTables(schemaName = 'public') {
  const tables = await db.execute(
    sql`SELECT tablename FROM pg_tables WHERE schemaname = ${schemaName}`,
  );
  const dump = {};
  for (const { tablename } of tables.rows) {
    const table = sql`${sql.identifier(schemaName)}.${sql.identifier(tablename)}`;
    const { rows } = await db.execute(sql`SELECT entry::text FROM ${table} entry ORDER BY 1`);
    dump[tablename] = rows.map(({ entry }) => entry);
  }
  return dump;
}

async function takeSnapshot() {
  return {
    tables: await dumpTables(),
    jobTables: await dumpTables('graphile_worker'),
    filePaths: (await readdir(filesDirectory, { recursive: true })).toSorted(),
  };
}

/** Returns the URL of the list that it shares. */
async function populateAccount(user, guide) {
  await seedPlaces(db, user.id);
  await seedTrips(dependencies, user.id);
  await analyzeSample(user);
  await connectAssistant(user);
  await sendRequest(user, 'POST', '/account/password/code', {});
  await sendReceipt(user, createReceipt(guide.priceId));
  const [list] = (await sendRequest(user, 'GET', '/lists')).json().lists;
  return (await sendRequest(user, 'PUT', `/lists/${list.id}/share`, {})).json().shareUrl;
}

let user, shareUrl, initial, populated, deleted;

beforeAll(async () => {
  await importSampleIndex(db);
  const guide = await createGuide();
  await populateAccount(await createUser(), guide);
  initial = await takeSnapshot();

  user = await createUser();
  shareUrl = await populateAccount(user, guide);
  // The screenshot's job is still queued at the deletion.
  await submitScreenshot(user);
  populated = await takeSnapshot();

  await sendRequest(user, 'DELETE', '/account');
  await runDelayedJobs();
  deleted = await takeSnapshot();
});

it('starts from an account with files and with rows in every user-owned table', () => {
  const unpopulatedTables = Object.keys(omit(populated.tables, TABLES_WITHOUT_USER_DATA)).filter(
    name => populated.tables[name].length === initial.tables[name].length,
  );

  expect(unpopulatedTables).toEqual([]);
  expect(populated.filePaths.length).toBeGreaterThan(initial.filePaths.length);
});

it("removes the account's rows and none of another user's", () => {
  expect(omit(deleted.tables, TABLES_WITH_CLIENT_DATA)).toEqual(
    omit(initial.tables, TABLES_WITH_CLIENT_DATA),
  );
});

it("removes the account's files and none of another user's", () => {
  expect(deleted.filePaths).toEqual(initial.filePaths);
});

it("leaves the account's id and address in no table, the job queue included", () => {
  const rows = Object.values({ ...deleted.tables, ...deleted.jobTables }).flat();

  expect(rows.filter(row => row.includes(user.id) || row.includes(user.email))).toEqual([]);
});

it('revokes the token', async () => {
  expect((await sendRequest(user, 'GET', '/account')).statusCode).toBe(401);
});

it('revokes shared links', async () => {
  expect((await app.inject(shareUrl)).statusCode).toBe(404);
});

it('creates a new account without a plan when the address signs in again', async () => {
  const { account } = (await submitCode(user.email, await receiveCode(user.email))).json();

  expect(account).toMatchObject({ id: expect.not.stringMatching(user.id), planTier: 'none' });
});

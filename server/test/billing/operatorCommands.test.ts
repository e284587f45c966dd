import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Command } from 'commander';
import { addWeeks } from 'date-fns';
import { expect, it, vi } from 'vitest';
import { getUser } from '../../src/account/users.js';
import { addOperatorCommands } from '../../src/cli/operatorCommands.js';
import { buildGuideFile, createGuide, UNINDEXED_ROW } from '../guides/guideFixtures.js';
import { createUser, filesDirectory, sendRequest } from '../support/testApp.js';
import { databaseUrl, db } from '../support/testDatabase.js';
import { NO_PLAN } from './billingFixtures.js';

vi.stubEnv('DATABASE_URL', databaseUrl);
const printLine = vi.spyOn(console, 'log').mockReturnValue(undefined);

function runCommand(...commandArguments) {
  const program = new Command().exitOverride().configureOutput({ writeErr: vi.fn() });
  addOperatorCommands(program);
  return program.parseAsync(commandArguments, { from: 'user' });
}

async function getEntitlements(user) {
  return (await sendRequest(user, 'GET', '/billing/entitlements')).json();
}

it('grant-plan accepts the address and the plan in any case', async () => {
  const user = await createUser(NO_PLAN);

  await runCommand('grant-plan', user.email.toUpperCase(), 'Yearly');

  expect((await getEntitlements(user)).planId).toBe('yearly');
});

it('grant-plan adds one period to an active plan', async () => {
  const user = await createUser();

  await runCommand('grant-plan', user.email, 'weekly');

  expect((await getUser(db, user.id)).planExpiresAt).toEqual(addWeeks(user.planExpiresAt, 1));
});

it('grant-plan ends a plan when --until is in the past', async () => {
  const user = await createUser();

  await runCommand('grant-plan', user.email, 'monthly', '--until', '2020-01-01');

  expect((await getEntitlements(user)).planId).toBeNull();
});

it('grant-guide unlocks a guide', async () => {
  const user = await createUser();
  const guide = await createGuide({ places: [UNINDEXED_ROW] });

  await runCommand('grant-guide', user.email, guide.priceId);

  expect((await getEntitlements(user)).unlockedGuideIds).toEqual([guide.id]);
});

it('grant-guide names an unknown priceId', async () => {
  const { email } = await createUser();

  await expect(runCommand('grant-guide', email, 'guide.x')).rejects.toThrow('priceId=guide.x');
});

it('publish-guide reads a file with a byte order mark', async () => {
  const path = join(filesDirectory, `${randomUUID()}.json`);
  await writeFile(path, `\uFEFF${JSON.stringify(buildGuideFile({ places: [UNINDEXED_ROW] }))}`);

  await runCommand('publish-guide', path);

  expect(printLine).toHaveBeenLastCalledWith(expect.stringContaining('placeCount=1'));
});

it.each([
  ['nobody@example.com yearly', 'No account with email=nobody@example.com'],
  ['nobody yearly', 'is not an email address'],
  ['ana@example.com lifetime', 'Expected one of weekly, monthly, yearly'],
  ['ana@example.com yearly --until 01/02/2030', 'YYYY-MM-DD'],
  ['ana@example.com yearly --until 2030-02-30', 'YYYY-MM-DD'],
])('grant-plan %s fails with "%s"', async (argumentText, expectedText) => {
  await expect(runCommand('grant-plan', ...argumentText.split(' '))).rejects.toThrow(expectedText);
});

// A request that hangs fails its test at the test timeout.
import { mapValues, pick } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { issueExampleCodes } from '../../dev/examples/exampleAccount.js';
import { generateRecordIds } from '../../dev/examples/exampleRecords.js';
import { getExample } from '../../dev/examples/examples.js';
import { rateLimits } from '../../src/db/schema/auth.js';
import {
  createAccount,
  examples,
  getFieldValues,
  isSuccess,
  replaceFieldValues,
  sendExample,
} from '../support/examples.js';
import { db } from '../support/testDatabase.js';
import { createArbitraryReplacement } from './arbitraryValues.js';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.PROPERTY_RUNS_PER_FIELD ?? 6);
const MAX_REPLACED_FIELD_COUNT = 2;

/** Keeps a rate limit, a lockout or an id of an earlier run from ending the request early. */
async function prepareRequest(account, name) {
  await db.delete(rateLimits);
  await issueExampleCodes(db, account.email);
  return getExample({ ...account, newIds: generateRecordIds() }, name);
}

async function expectNoServerError(request, valuesByPath) {
  const response = await sendExample(replaceFieldValues(request, valuesByPath));

  const message = `Replaced ${Object.keys(valuesByPath)}`;
  expect(response.statusCode, message).toBeLessThan(500);
  // An MCP tool reports it in a 200.
  expect(response.body, message).not.toContain('Unexpected server error');
}

describe.each(examples.filter(({ paths }) => paths.length > 0))('$name', ({ name, paths }) => {
  it('answers a NUL byte and a lone surrogate in each field without a server error', async () => {
    const account = await createAccount();
    const validEntries = Object.entries(getFieldValues(getExample(account, name)));

    for (const [path, value] of validEntries) {
      await expectNoServerError(await prepareRequest(account, name), {
        [path]: `${value}\0\ud800`,
      });
    }
  });

  it('answers arbitrary field values without a server error', async () => {
    const account = await createAccount();
    const validEntries = Object.entries(getFieldValues(getExample(account, name)));
    const arbitraryEntries = validEntries.map(([path, value]) =>
      fc.tuple(fc.constant(path), createArbitraryReplacement(value)),
    );

    const property = fc.asyncProperty(
      fc.array(fc.oneof(...arbitraryEntries), {
        minLength: 1,
        maxLength: MAX_REPLACED_FIELD_COUNT,
      }),
      async entries =>
        expectNoServerError(await prepareRequest(account, name), Object.fromEntries(entries)),
    );

    await fc.assert(property, {
      seed: SEED,
      numRuns: RUNS_PER_FIELD * paths.length,
      unbiased: true,
    });
  });
});

it.each(examples.filter(({ idPaths }) => idPaths.length > 0))(
  'accepts upper-case UUIDs in $name',
  async ({ name, idPaths }) => {
    const request = getExample(await createAccount(), name);
    const upperCaseIds = mapValues(pick(getFieldValues(request), idPaths), id => id.toUpperCase());

    const response = await sendExample(replaceFieldValues(request, upperCaseIds));

    expect(isSuccess(response), response.body).toBe(true);
  },
);

it.each(
  examples.flatMap(({ name, paths }) =>
    paths.filter(path => path.endsWith('.lat')).map(path => ({ name, path })),
  ),
)('accepts a latitude that underflows in SQL as $path of $name', async ({ name, path }) => {
  const request = getExample(await createAccount(), name);

  const response = await sendExample(replaceFieldValues(request, { [path]: Number.MIN_VALUE }));

  expect(isSuccess(response), response.body).toBe(true);
});

// Importing this module gives the test file the sample index, which the examples need.
import { flattenObject, pick } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { createExampleAccount } from '../../dev/examples/exampleAccount.js';
import { encodeRequest, getExampleName } from '../../dev/examples/exampleRequest.js';
import { listExamples } from '../../dev/examples/examples.js';
import { z } from 'zod';
import { importSampleIndex } from './sampleIndex.js';
import { app, createUser, dependencies } from './testApp.js';

await importSampleIndex(dependencies.db);

export async function createAccount() {
  const user = await createUser();
  return createExampleAccount(dependencies, user.id);
}

/** The values in `request` by their paths, such as `body.places.0.id`. */
export function getFieldValues(request) {
  return flattenObject(pick(request, ['params', 'query', 'body', 'form']));
}

export function replaceFieldValues(request, valuesByPath) {
  const copy = structuredClone(request);
  for (const [path, value] of Object.entries(valuesByPath)) set(copy, path.split('.'), value);
  return copy;
}

export function sendExample(request) {
  return app.inject(encodeRequest(request));
}

/** The consent form succeeds with a redirect, and an MCP tool reports its failure in a 200. */
export function isSuccess({ statusCode, headers, body }) {
  if (statusCode === 303) return new URL(headers.location).searchParams.has('code');
  return statusCode < 300 && !body.includes('"isError":true') && !body.includes('"error":');
}

export const examples = listExamples(await createAccount()).map(request => {
  const values = getFieldValues(request);
  const paths = Object.keys(values);
  return {
    name: getExampleName(request),
    route: request.route,
    paths,
    idPaths: paths.filter(path => z.uuid().safeParse(values[path]).success),
  };
});

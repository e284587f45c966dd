// The access and limit tests alter the requests of dev/examples/. These tests show that those
// requests are complete and valid.
import { difference } from 'es-toolkit';
import { expect, it } from 'vitest';
import { getExample } from '../../dev/examples/examples.js';
import { buildApp } from '../../src/app.js';
import { createAccount, examples, isSuccess, sendExample } from '../support/examples.js';
import { operations } from '../support/openApi.js';
import { dependencies } from '../support/testApp.js';

const METHOD_NOT_ALLOWED_ROUTES = ['GET /mcp', 'DELETE /mcp'];

/** Includes the routes that openapi.json hides. */
async function listRegisteredRoutes() {
  const routes = [];
  const app = await buildApp(dependencies, async app => {
    app.addHook('onRoute', ({ method, url }) => {
      const path = url.replace(/:(\w+)/g, '{$1}').replace('*', '{*}');
      routes.push(...[method].flat().map(name => `${name} ${path}`));
    });
  });
  await app.close();
  return routes.filter(route => !route.startsWith('HEAD '));
}

it('has an example of every registered route', async () => {
  const exampleRoutes = examples.map(example => example.route);

  const uncoveredRoutes = difference(await listRegisteredRoutes(), exampleRoutes);

  expect(uncoveredRoutes).toEqual(METHOD_NOT_ALLOWED_ROUTES);
});

it('has an example of every MCP tool', async () => {
  const { assistantTokens } = await createAccount();
  const body = { jsonrpc: '2.0', id: 1, method: 'tools/list' };

  const response = await sendExample({ route: 'POST /mcp', token: assistantTokens.access, body });

  const expectedNames = response.json().result.tools.map(tool => `POST /mcp (${tool.name})`);
  expect(examples.map(example => example.name)).toEqual(expect.arrayContaining(expectedNames));
});

it.each(operations)('has an example of every field of $route', ({ route, fields }) => {
  const examplePaths = examples
    .filter(example => example.route === route)
    .flatMap(example => example.paths);
  const scalarPaths = fields
    .filter(({ schema }) => schema.type !== 'object' && schema.type !== 'array')
    .map(field => field.path);

  expect(difference(scalarPaths, examplePaths)).toEqual([]);
});

it.each(examples)('accepts $name from the owner', async ({ name }) => {
  const owner = await createAccount();

  const response = await sendExample(getExample(owner, name));

  expect(isSuccess(response), response.body).toBe(true);
});

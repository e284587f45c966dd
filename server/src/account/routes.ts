import { z } from 'zod';
import { requestCode } from '../auth/codes.js';
import { setPassword } from '../auth/passwords.js';
import { codeSchema, languageSchema, newPasswordSchema } from '../auth/schemas.js';
import type { RoutePlugin } from '../dependencies.js';
import { noContentSchema } from '../http/schemas.js';
import { deleteAccount } from './deleteAccount.js';
import { accountSchema, timeZoneSchema } from './schemas.js';
import { serializeAccount } from './serializeAccount.js';
import { getUser, updateUser } from './users.js';

export const accountRoutes: RoutePlugin = async (app, dependencies) => {
  const { db } = dependencies;

  app.get(
    '/account',
    { schema: { operationId: 'getAccount', response: { 200: accountSchema } } },
    async request => serializeAccount(await getUser(db, request.user.id)),
  );

  app.patch(
    '/account',
    {
      schema: {
        operationId: 'updateAccount',
        body: z.object({ timeZone: timeZoneSchema }),
        response: { 200: accountSchema },
      },
    },
    async request => serializeAccount(await updateUser(db, request.user.id, request.body)),
  );

  app.delete(
    '/account',
    { schema: { operationId: 'deleteAccount', response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteAccount(db, request.user.id);
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/account/password/code',
    {
      schema: {
        operationId: 'requestPasswordCode',
        body: z.object({ language: languageSchema }),
        response: { 204: noContentSchema },
      },
    },
    async ({ user, body, ip }, reply) => {
      const { email } = await getUser(db, user.id);
      await requestCode(dependencies, {
        ...body,
        email,
        purpose: 'password_change',
        ipAddress: ip,
      });
      return reply.status(204).send(null);
    },
  );

  app.put(
    '/account/password',
    {
      schema: {
        operationId: 'setPassword',
        body: z.object({ code: codeSchema, password: newPasswordSchema }),
        response: { 200: accountSchema },
      },
    },
    async request => serializeAccount(await setPassword(db, request.user, request.body)),
  );
};

import { z } from 'zod';
import { accountSchema, timeZoneSchema } from '../account/schemas.js';
import type { RoutePlugin } from '../dependencies.js';
import { noContentSchema } from '../http/schemas.js';
import { requestCode } from './codes.js';
import { codeSchema, emailSchema, languageSchema, passwordSchema } from './schemas.js';
import { authenticateWithCode, authenticateWithPassword, startSession } from './signIn.js';
import { revokeToken } from './tokens.js';

const signInBodySchema = z.object({
  email: emailSchema,
  // A time zone that is newer than the server's tz database must not prevent a sign-in.
  timeZone: timeZoneSchema.optional().catch(undefined),
});

const signInResultSchema = z
  .object({ token: z.string(), account: accountSchema })
  .meta({ id: 'SignInResult' });

export const authRoutes: RoutePlugin = async (app, dependencies) => {
  const { db } = dependencies;

  app.post(
    '/auth/code/request',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'requestSignInCode',
        body: z.object({ email: emailSchema, language: languageSchema }),
        response: { 204: noContentSchema },
      },
    },
    async ({ body, ip }, reply) => {
      await requestCode(dependencies, { ...body, purpose: 'sign_in', ipAddress: ip });
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/auth/code/verify',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'signInWithCode',
        body: signInBodySchema.extend({ code: codeSchema }),
        response: { 200: signInResultSchema },
      },
    },
    async ({ body, ip }) =>
      startSession(db, await authenticateWithCode(db, { ...body, ipAddress: ip }), body.timeZone),
  );

  app.post(
    '/auth/login',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'signInWithPassword',
        body: signInBodySchema.extend({ password: passwordSchema }),
        response: { 200: signInResultSchema },
      },
    },
    async ({ body, ip }) =>
      startSession(
        db,
        await authenticateWithPassword(db, { ...body, ipAddress: ip }),
        body.timeZone,
      ),
  );

  app.post(
    '/auth/logout',
    { schema: { operationId: 'signOut', response: { 204: noContentSchema } } },
    async (request, reply) => {
      await revokeToken(db, request.user.tokenHash);
      return reply.status(204).send(null);
    },
  );
};

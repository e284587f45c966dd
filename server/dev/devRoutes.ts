// Routes for the preview's controls and the browser tests. None of them needs a token.
import { subDays } from 'date-fns';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { findUserByEmail, updateUser } from '../src/account/users.js';
import { emailSchema } from '../src/auth/schemas.js';
import { issueToken } from '../src/auth/tokens.js';
import { planTier } from '../src/db/schema/users.js';
import type { WorkerDependencies } from '../src/dependencies.js';
import { ApiError } from '../src/http/errors.js';
import { getSampleScreenshotPath } from './samples/mediaPaths.js';
import { createSampleLink, SAMPLE_POST_NAMES, SAMPLE_POSTS } from './samples/posts.js';
import { SAMPLE_SCREENSHOTS, type SampleScreenshotName } from './samples/screenshots.js';
import { createDevUser, DEV_PASSWORD, TEST_LOGINS, USER_STATE_NAMES } from './seed/users.js';
import type { ReceivedEmail } from './smtpSink.js';

const SCREENSHOT_NAMES = Object.keys(SAMPLE_SCREENSHOTS) as SampleScreenshotName[];

const newUserSchema = z.object({
  state: z.enum(USER_STATE_NAMES).default('monthly'),
  email: emailSchema.optional(),
  planTier: z.enum(planTier.enumValues).optional(),
  planExpiresAt: z.coerce.date().optional(),
  quotaUsed: z.int32().min(0).optional(),
  hasPassword: z.boolean().default(true),
});

interface DevRouteOptions {
  dependencies: WorkerDependencies;
  receivedEmails: ReceivedEmail[];
}

export const devRoutes: FastifyPluginAsyncZod<DevRouteOptions> = async (
  app,
  { dependencies, receivedEmails },
) => {
  const { db } = dependencies;
  const config = { isPublic: true };

  app.get('/dev/logins', { config }, async () => ({ password: DEV_PASSWORD, logins: TEST_LOGINS }));

  app.get('/dev/samples', { config }, async () => ({
    links: SAMPLE_POST_NAMES.map(id => ({
      id,
      label: SAMPLE_POSTS[id].label,
      url: createSampleLink(id),
    })),
    screenshots: SCREENSHOT_NAMES.map(id => ({
      id,
      label: SAMPLE_SCREENSHOTS[id].label,
      path: `/dev/screenshots/${id}`,
    })),
  }));

  app.get(
    '/dev/screenshots/:id',
    { config, schema: { params: z.object({ id: z.enum(SCREENSHOT_NAMES) }) } },
    async ({ params }, reply) =>
      reply.type('image/jpeg').send(await readFile(getSampleScreenshotPath(params.id))),
  );

  app.get(
    '/dev/last-code',
    { config, schema: { querystring: z.object({ email: emailSchema.optional() }) } },
    async ({ query }) => {
      const message = receivedEmails.findLast(({ to }) => !query.email || to === query.email);
      return {
        email: message?.to ?? null,
        code: message?.code ?? null,
        subject: message?.subject,
        html: message?.html,
      };
    },
  );

  app.post('/dev/users', { config, schema: { body: newUserSchema } }, async ({ body }) => {
    const { state, hasPassword, ...overrides } = body;
    if (body.email && (await findUserByEmail(db, body.email))) {
      throw new ApiError('conflict', `A user with email=${body.email} exists`);
    }
    const { id, passwordHash } = await createDevUser(dependencies, state);
    const { email } = await updateUser(db, id, {
      ...overrides,
      passwordHash: hasPassword ? passwordHash : null,
    });
    return { userId: id, email, token: await issueToken(db, id) };
  });

  app.post(
    '/dev/expire-plan',
    { config, schema: { body: z.object({ email: emailSchema }) } },
    async ({ body }, reply) => {
      const user = await findUserByEmail(db, body.email);
      if (!user) throw new ApiError('not_found', `No user with email=${body.email}`);
      await updateUser(db, user.id, { planExpiresAt: subDays(new Date(), 1) });
      return reply.status(204).send();
    },
  );
};

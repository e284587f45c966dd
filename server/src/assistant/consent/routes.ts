import accepts from '@fastify/accepts';
import OAuth2Server from '@node-oauth/oauth2-server';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { requestCode } from '../../auth/codes.js';
import { codeSchema, emailSchema, type Language } from '../../auth/schemas.js';
import { authenticateWithCode } from '../../auth/signIn.js';
import type { RoutePlugin } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { sendPage } from '../../pages/layout.js';
import { ENDPOINT_PATHS, PROTOCOL_ROUTE_OPTIONS } from '../endpoints.js';
import { createOAuthServer } from '../oauth/oauthServer.js';
import { readAuthorizationRequest } from './authorizationRequest.js';
import {
  renderCodePage,
  renderEmailPage,
  renderInvalidRequestPage,
  type ConsentView,
} from './pages.js';
import type { ConsentError } from './text.js';

// The pages set no cookie: the emailed code authenticates the one request that gives consent, so
// a forged form has no session to use.
const formSchema = z.object({
  action: z.enum(['send_code', 'resend_code', 'change_email', 'allow', 'deny']),
  email: z.string().default(''),
  code: z.string().default(''),
});

function getLanguage(request: FastifyRequest): Language {
  return request.languages(['en', 'es']) === 'es' ? 'es' : 'en';
}

/** Maps a sign-in failure to the message beside the field, and rethrows any other error. */
function convertToConsentError(error: unknown): ConsentError {
  if (!(error instanceof ApiError)) throw error;
  switch (error.code) {
    case 'invalid_code':
      if (error.details.retryAt) return 'account_locked';
      return error.details.reason === 'expired' ? 'expired_code' : 'wrong_code';
    case 'account_locked':
    case 'rate_limited':
    case 'email_unavailable':
      return error.code;
    default:
      throw error;
  }
}

export const consentRoutes: RoutePlugin = async (app, dependencies) => {
  const { db, config } = dependencies;
  const oauthServer = createOAuthServer(db);
  await app.register(accepts);

  // An invalid request is never redirected, because its redirect_uri cannot be trusted.
  app.setErrorHandler((error, request, reply) => {
    if (!(error instanceof ApiError)) throw error;
    return sendPage(
      reply.status(error.statusCode),
      renderInvalidRequestPage(getLanguage(request), error.message),
    );
  });

  async function createView(request: FastifyRequest, email: string): Promise<ConsentView> {
    const authorization = await readAuthorizationRequest(db, config.PUBLIC_URL, request.query);
    return { authorization, language: getLanguage(request), email };
  }

  /** Redirects with a code for `userId`, or with `access_denied` if it is null. */
  async function redirectToClient(
    reply: FastifyReply,
    view: ConsentView,
    userId: string | null,
  ): Promise<FastifyReply> {
    const { query } = view.authorization;
    const body = { allowed: String(userId !== null) };
    const request = new OAuth2Server.Request({ method: 'POST', headers: {}, query, body });
    const response = new OAuth2Server.Response();
    try {
      await oauthServer.authorize(request, response, {
        authenticateHandler: { handle: () => ({ id: userId }) },
      });
    } catch (error) {
      // The library writes a refusal into the redirect and then throws it.
      if (!response.get('location') || error instanceof OAuth2Server.ServerError) throw error;
    }
    const location = new URL(response.get('location'));
    location.searchParams.set('iss', config.PUBLIC_URL);
    return reply.redirect(location.href, 303);
  }

  async function sendCode(reply: FastifyReply, view: ConsentView): Promise<FastifyReply> {
    const email = emailSchema.safeParse(view.email).data;
    if (!email)
      return sendPage(reply.status(400), renderEmailPage({ ...view, error: 'invalid_email' }));
    try {
      await requestCode(dependencies, {
        email,
        purpose: 'sign_in',
        language: view.language,
        ipAddress: reply.request.ip,
      });
      return sendPage(reply, renderCodePage({ ...view, email }));
    } catch (error) {
      const renderPage = view.isCodeResent ? renderCodePage : renderEmailPage;
      return sendPage(
        reply.status(400),
        renderPage({ ...view, isCodeResent: false, error: convertToConsentError(error) }),
      );
    }
  }

  async function allowClient(
    reply: FastifyReply,
    view: ConsentView,
    typedCode: string,
  ): Promise<FastifyReply> {
    const email = emailSchema.safeParse(view.email).data;
    const code = codeSchema.safeParse(typedCode).data;
    if (!email)
      return sendPage(reply.status(400), renderEmailPage({ ...view, error: 'invalid_email' }));
    if (!code)
      return sendPage(reply.status(400), renderCodePage({ ...view, error: 'incomplete_code' }));
    try {
      const user = await authenticateWithCode(db, { email, code, ipAddress: reply.request.ip });
      return await redirectToClient(reply, view, user.id);
    } catch (error) {
      return sendPage(
        reply.status(400),
        renderCodePage({ ...view, error: convertToConsentError(error) }),
      );
    }
  }

  app.get(ENDPOINT_PATHS.authorization, PROTOCOL_ROUTE_OPTIONS, async (request, reply) =>
    sendPage(reply, renderEmailPage(await createView(request, ''))),
  );

  app.post(
    ENDPOINT_PATHS.authorization,
    { ...PROTOCOL_ROUTE_OPTIONS, schema: { hide: true, body: formSchema } },
    async (request, reply) => {
      const { action, email, code } = request.body;
      const view = await createView(request, email);
      switch (action) {
        case 'send_code':
          return sendCode(reply, view);
        case 'resend_code':
          return sendCode(reply, { ...view, isCodeResent: true });
        case 'change_email':
          return sendPage(reply, renderEmailPage(view));
        case 'allow':
          return allowClient(reply, view, code);
        case 'deny':
          return redirectToClient(reply, view, null);
      }
    },
  );
};

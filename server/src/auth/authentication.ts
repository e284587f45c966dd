import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/client.js';
import { authTokens } from '../db/schema/auth.js';
import { users } from '../db/schema/users.js';
import { ApiError } from '../http/errors.js';
import { hashToken, renewToken } from './tokens.js';

const BEARER_HEADER_PATTERN = /^Bearer (\S+)$/i;

export interface AuthenticatedUser {
  id: string;
  tokenHash: string;
  /** Read with the token, so that an unchanged `GET /sources` poll costs one query. */
  sourcesVersion: number;
}

declare module 'fastify' {
  interface FastifyRequest {
    user: AuthenticatedUser;
  }
  interface FastifyContextConfig {
    /** Exempts the route from the bearer token check. */
    isPublic?: boolean;
  }
}

/** Requires a bearer token on every route that does not set `config.isPublic`. */
export function requireAuthentication(app: FastifyInstance, db: Database): void {
  const selectUserByToken = db
    .select({ id: users.id, sourcesVersion: users.sourcesVersion, expiresAt: authTokens.expiresAt })
    .from(authTokens)
    .innerJoin(users, eq(users.id, authTokens.userId))
    .where(eq(authTokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_user_by_token');

  app.decorateRequest('user');
  app.addHook('onRequest', async request => {
    if (request.is404 || request.routeOptions.config.isPublic) return;

    const token = BEARER_HEADER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new ApiError('unauthorized', 'The Authorization header has no bearer token');

    const tokenHash = hashToken(token);
    const [row] = await selectUserByToken.execute({ tokenHash });
    if (!row || row.expiresAt <= new Date()) {
      throw new ApiError('unauthorized', 'The bearer token is unknown or expired');
    }

    await renewToken(db, tokenHash, row.expiresAt);
    request.user = { id: row.id, tokenHash, sourcesVersion: row.sourcesVersion };
  });
}

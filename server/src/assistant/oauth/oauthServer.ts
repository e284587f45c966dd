import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import OAuth2Server from '@node-oauth/oauth2-server';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { assistantClients, assistantConnections } from '../../db/schema/assistant.js';
import { findClient, isRegisteredRedirectUri } from './clients.js';
import { findToken, insertTokens, redeemToken, type StoredToken } from './tokens.js';

export const GRANT_TYPES = ['authorization_code', 'refresh_token'];
/** The only scope. It covers all MCP tools, and is granted whatever the client requests. */
export const SCOPE = 'plan_trips';

type Model = OAuth2Server.AuthorizationCodeModel & OAuth2Server.RefreshTokenModel;

/** The library passes `user` on to `saveToken`, which keeps new tokens in the same connection. */
function describeGrant({
  connection,
}: StoredToken): Pick<OAuth2Server.Token, 'client' | 'user' | 'scope'> {
  return {
    client: { id: connection.clientId, grants: GRANT_TYPES },
    user: { id: connection.userId, connectionId: connection.id },
    scope: [SCOPE],
  };
}

function createModel(db: Queryable): Model {
  return {
    async getClient(clientId) {
      const client = await findClient(db, clientId);
      return client && { ...client, grants: GRANT_TYPES };
    },

    validateRedirectUri: async (redirectUri, { redirectUris = [] }) =>
      isRegisteredRedirectUri(redirectUri, [redirectUris].flat()),

    validateScope: async () => [SCOPE],

    async saveAuthorizationCode(code, client, user) {
      const { authorizationCode, expiresAt, redirectUri, codeChallenge } = code;
      assert(codeChallenge, 'requirePKCE guarantees a codeChallenge');
      const connection = { id: randomUUID(), userId: user.id, clientId: client.id };
      await db.transaction(async tx => {
        await tx
          .update(assistantClients)
          .set({ wasApproved: true })
          .where(eq(assistantClients.id, client.id));
        await tx
          .insert(assistantConnections)
          .values({ ...connection, redirectUri, codeChallenge, createdAt: new Date() });
        await insertTokens(tx, connection.id, [
          { kind: 'code', value: authorizationCode, expiresAt },
        ]);
      });
      return { ...code, client, user };
    },

    async getAuthorizationCode(authorizationCode) {
      const token = await findToken(db, 'code', authorizationCode);
      if (!token) return undefined;
      const { redirectUri, codeChallenge } = token.connection;
      return {
        ...describeGrant(token),
        authorizationCode,
        expiresAt: token.expiresAt,
        redirectUri,
        codeChallenge,
        codeChallengeMethod: 'S256',
      };
    },

    revokeAuthorizationCode: code => redeemToken(db, code.authorizationCode),

    async saveToken(token, client, user) {
      await insertTokens(db, user.connectionId, [
        { kind: 'access', value: token.accessToken, expiresAt: token.accessTokenExpiresAt },
        { kind: 'refresh', value: token.refreshToken, expiresAt: token.refreshTokenExpiresAt },
      ]);
      return { ...token, accessToken: token.accessToken, client, user };
    },

    async getAccessToken(accessToken) {
      const token = await findToken(db, 'access', accessToken);
      return (
        token && { ...describeGrant(token), accessToken, accessTokenExpiresAt: token.expiresAt }
      );
    },

    async getRefreshToken(refreshToken) {
      const token = await findToken(db, 'refresh', refreshToken);
      return (
        token && { ...describeGrant(token), refreshToken, refreshTokenExpiresAt: token.expiresAt }
      );
    },

    revokeToken: token => redeemToken(db, token.refreshToken),
  };
}

/** The server holds no state of its own, so any API process can serve any step of a flow. */
export function createOAuthServer(db: Queryable): OAuth2Server {
  return new OAuth2Server({
    model: createModel(db),
    accessTokenLifetime: secondsInHour,
    refreshTokenLifetime: 90 * secondsInDay,
    requirePKCE: true,
    // `state` is optional because PKCE also prevents cross-site request forgery.
    allowEmptyState: true,
    requireClientAuthentication: { authorization_code: false, refresh_token: false },
  });
}

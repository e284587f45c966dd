import { z } from 'zod';
import type { Queryable } from '../../db/client.js';
import { ApiError } from '../../http/errors.js';
import { findClient, isRegisteredRedirectUri, redirectUriSchema } from '../oauth/clients.js';
import { createResourceSchema } from '../oauth/resource.js';

const BASE64URL_SHA256 = /^[\w-]{43}$/;

const querySchema = z.object({
  response_type: z.literal('code'),
  client_id: z.string(),
  redirect_uri: redirectUriSchema,
  code_challenge: z.string().regex(BASE64URL_SHA256),
  code_challenge_method: z.literal('S256'),
  state: z.string().optional(),
});

export interface AuthorizationRequest {
  clientName: string;
  query: z.infer<typeof querySchema>;
}

/** Checks the request before the user is asked for anything. The library checks it on consent. */
export async function readAuthorizationRequest(
  db: Queryable,
  publicUrl: string,
  unparsedQuery: unknown,
): Promise<AuthorizationRequest> {
  const result = querySchema
    .extend({ resource: createResourceSchema(publicUrl) })
    .safeParse(unparsedQuery);
  if (!result.success) {
    const messages = result.error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}`,
    );
    throw new ApiError('validation_failed', messages.join('\n'));
  }

  const query = result.data;
  const client = await findClient(db, query.client_id);
  if (!client) throw new ApiError('validation_failed', 'client_id is not registered');
  if (!isRegisteredRedirectUri(query.redirect_uri, client.redirectUris)) {
    throw new ApiError('validation_failed', 'redirect_uri is not registered for this client');
  }
  return { clientName: client.name, query };
}

import assert from 'node:assert';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../db/client.js';
import { assistantClients, type AssistantClientRow } from '../../db/schema/assistant.js';
import { createTextSchema } from '../../http/schemas.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const PRINTABLE_ASCII = /^[!-~]+$/;
/** Includes the bidirectional overrides, with which a name could reorder the consent page's text. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cf}]/gu;

export function isLoopbackUri(uri: string): boolean {
  return URL.canParse(uri) && LOOPBACK_HOSTNAMES.includes(new URL(uri).hostname);
}

/** Requires the canonical spelling of the origin, so that every URL parser sees the same host. */
function isAllowedRedirectUri(uri: string): boolean {
  if (!PRINTABLE_ASCII.test(uri) || !URL.canParse(uri) || uri.includes('#')) return false;
  const { protocol, origin } = new URL(uri);
  const hasAllowedProtocol = protocol === 'https:' || (protocol === 'http:' && isLoopbackUri(uri));
  return hasAllowedProtocol && `${uri}/`.startsWith(`${origin}/`);
}

export const redirectUriSchema = z
  .string()
  .max(500)
  .refine(
    isAllowedRedirectUri,
    'Expected an HTTPS or loopback URL without credentials or fragment',
  );

/** The fields of RFC 7591 that are stored. URLs such as `logo_uri` are ignored, never fetched. */
export const clientMetadataSchema = z.object({
  client_name: createTextSchema(80)
    .overwrite(name => name.replace(INVISIBLE_CHARACTERS, '').trim())
    .optional(),
  redirect_uris: z.array(redirectUriSchema).min(1).max(10),
});

export async function registerClient(
  db: Queryable,
  metadata: z.infer<typeof clientMetadataSchema>,
): Promise<AssistantClientRow> {
  const [firstRedirectUri = ''] = metadata.redirect_uris;
  const [client] = await db
    .insert(assistantClients)
    .values({
      name: metadata.client_name || new URL(firstRedirectUri).hostname,
      redirectUris: metadata.redirect_uris,
      createdAt: new Date(),
    })
    .returning();
  assert(client);
  return client;
}

export async function findClient(
  db: Queryable,
  clientId: string,
): Promise<AssistantClientRow | undefined> {
  if (!z.uuid().safeParse(clientId).success) return undefined;
  const [client] = await db
    .select()
    .from(assistantClients)
    .where(eq(assistantClients.id, clientId));
  return client;
}

/** A desktop client listens on whichever loopback port is free (RFC 8252, section 7.3). */
function removeLoopbackPort(uri: string): string {
  return isLoopbackUri(uri) ? Object.assign(new URL(uri), { port: '' }).href : uri;
}

export function isRegisteredRedirectUri(redirectUri: string, registeredUris: string[]): boolean {
  return registeredUris.map(removeLoopbackPort).includes(removeLoopbackPort(redirectUri));
}

import { checkResourceAllowed } from '@modelcontextprotocol/sdk/shared/auth-utils.js';
import { z } from 'zod';
import { getEndpointUrl } from '../endpoints.js';

/** The `resource` parameter of RFC 8707. Tokens are issued for the MCP endpoint only. */
export function createResourceSchema(publicUrl: string): z.ZodOptional<z.ZodString> {
  const mcpUrl = getEndpointUrl(publicUrl, 'mcp');
  const isMcpUrl = (requestedResource: string): boolean =>
    URL.canParse(requestedResource) &&
    checkResourceAllowed({ requestedResource, configuredResource: mcpUrl });
  return z.string().refine(isMcpUrl, `Expected ${mcpUrl}`).optional();
}

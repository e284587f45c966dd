import { z } from 'zod';

const assistantConnectionSchema = z
  .object({
    id: z.uuid(),
    clientName: z.string().describe('Chosen by the client; not verified.'),
    redirectHost: z.string(),
    createdAt: z.iso.datetime(),
    lastUsedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'AssistantConnection' });

export const assistantConnectionsSchema = z
  .object({
    mcpUrl: z.string().describe('The address that the user enters in an assistant.'),
    connections: z.array(assistantConnectionSchema),
  })
  .meta({ id: 'AssistantConnections' });

export type AssistantConnection = z.infer<typeof assistantConnectionSchema>;

import type { CallToolResult } from '@modelcontextprotocol/sdk/types.js';
import type { FastifyBaseLogger } from 'fastify';
import type { Queryable } from '../../db/client.js';
import { ApiError } from '../../http/errors.js';

export interface ToolContext {
  db: Queryable;
  userId: string;
  logger: FastifyBaseLogger;
}

export const READ_ONLY_ANNOTATIONS = { readOnlyHint: true, openWorldHint: false };

const PLAN_REQUIRED_MESSAGE =
  'Creating a trip requires an active Bitepin plan. The user can choose one in the app.';

function createErrorResult(text: string): CallToolResult {
  return { isError: true, content: [{ type: 'text', text }] };
}

/** Masks unexpected errors, whose messages, SQL included, the SDK would send to the assistant. */
export async function createToolResult(
  { logger }: ToolContext,
  pendingOutput: Promise<object>,
): Promise<CallToolResult> {
  try {
    const output = await pendingOutput;
    return {
      content: [{ type: 'text', text: JSON.stringify(output) }],
      structuredContent: { ...output },
    };
  } catch (error) {
    if (error instanceof ApiError) {
      return createErrorResult(
        error.code === 'plan_required' ? PLAN_REQUIRED_MESSAGE : error.message,
      );
    }
    logger.error(error, 'MCP tool failed');
    return createErrorResult('Unexpected server error');
  }
}

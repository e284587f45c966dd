import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Writes one line for each request instead of Fastify's two. */
export class RequestLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info({ req: request, res: reply, durationMs, err: error }, 'Request completed');
  }
}

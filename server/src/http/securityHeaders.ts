import { noop } from 'es-toolkit';
import type { FastifyInstance, FastifyReply } from 'fastify';
import helmet from 'helmet';

// Built once here, because @fastify/helmet builds it again for every request.
const helmetMiddleware = helmet({
  // An opener policy would detach the consent page's pop-up from the assistant that opened it.
  crossOriginOpenerPolicy: false,
});

/** A header that the route sets with `reply.header()` takes precedence. */
export function setSecurityHeaders(reply: FastifyReply): void {
  helmetMiddleware(reply.request.raw, reply.raw, noop);
}

/** A hijacked reply skips this hook, so its route calls `setSecurityHeaders` itself. */
export function addSecurityHeadersHook(app: FastifyInstance): void {
  app.addHook('onSend', (_request, reply, _payload, done) => {
    // A 304 has no content, and the cached response keeps its own headers.
    if (reply.statusCode !== 304) setSecurityHeaders(reply);
    done();
  });
}

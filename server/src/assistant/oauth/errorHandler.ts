import OAuth2Server from '@node-oauth/oauth2-server';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../../http/errors.js';

const ERROR_BY_INVALID_FIELD: Record<string, string> = {
  resource: 'invalid_target',
  redirect_uris: 'invalid_redirect_uri',
  client_name: 'invalid_client_metadata',
};

/** Sends a client's error in the shape of RFC 6749, and passes any other to the app's handler. */
export function sendOAuthError(
  error: FastifyError | ApiError | OAuth2Server.OAuthError,
  _request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const sendError = (statusCode: number, name: string): FastifyReply =>
    reply.status(statusCode).send({ error: name, error_description: error.message });

  if (error instanceof OAuth2Server.OAuthError) {
    if (error.code >= 500) throw error;
    return sendError(error.name === 'invalid_client' ? 401 : error.code, error.name);
  }
  if (error instanceof ApiError) {
    if (error.code !== 'rate_limited') throw error;
    return sendError(error.statusCode, 'too_many_requests');
  }
  if (!error.statusCode || error.statusCode >= 500) throw error;
  const fieldName = error.validation?.[0]?.instancePath.split('/')[1] ?? '';
  return sendError(400, ERROR_BY_INVALID_FIELD[fieldName] ?? 'invalid_request');
}

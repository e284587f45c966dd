import { FlystorageError } from '@flystorage/file-storage';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isTransientError } from '../db/queryErrors.js';
import { ApiError } from './errors.js';

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('request_too_large', error.message);
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('validation_failed', error.message);
  }
  if (error instanceof FlystorageError) {
    return new ApiError('service_unavailable', 'The file store is unavailable');
  }
  if (isTransientError(error)) {
    return new ApiError(
      'service_unavailable',
      'A backing service is unavailable; retry the request',
    );
  }
  return new ApiError('internal_error', 'Unexpected server error');
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode, code, message, details } = convertToApiError(error);
  if (statusCode >= 500) request.log.error(error);
  return reply.status(statusCode).send({ code, message, ...details });
}

import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import { requireActivePlan } from '../billing/plans.js';
import { FILE_MIMES } from '../db/schema/files.js';
import type { RoutePlugin } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { consumeRateLimit } from '../http/rateLimit.js';
import { findFile, getFile, readFileContent, saveFile } from './files.js';
import { MAX_FILE_BYTES, requireStorageSpace, validateUpload } from './uploads.js';

const UPLOAD_RATE_LIMIT = { name: 'uploads_per_user', maxRequests: 300, windowSeconds: 600 };
/** Leaves room for the multipart boundaries and headers. */
const MAX_BODY_BYTES = MAX_FILE_BYTES + 64 * 1024;

const storedFileSchema = z
  .object({ key: z.uuid(), mime: z.enum(FILE_MIMES), sizeBytes: z.int() })
  .meta({ id: 'StoredFile' });

function throwMalformedBodyError(error: Error): never {
  throw new ApiError('validation_failed', `Invalid multipart body: ${error.message}`);
}

function throwFileTooLargeError(): never {
  throw new ApiError('file_too_large', `The file exceeds ${MAX_FILE_BYTES} bytes (20 MB)`);
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) throwFileTooLargeError();

  const part = await request.file().catch(throwMalformedBodyError);
  if (part?.fieldname !== 'file') {
    throw new ApiError('validation_failed', 'The multipart body has no file field named "file"');
  }
  const content = await buffer(part.file).catch(throwMalformedBodyError);
  if (part.file.truncated) throwFileTooLargeError();
  return content;
}

export const fileRoutes: RoutePlugin = async (app, { db, fileStore }) => {
  await app.register(multipart, {
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });

  app.post(
    '/files',
    {
      schema: {
        operationId: 'uploadFile',
        description: 'Stores the multipart field `file`: a JPEG, PNG, WebP or PDF of up to 20 MB.',
        querystring: z.object({ id: z.uuid().optional().describe('The key; random if omitted.') }),
        response: { 200: storedFileSchema },
      },
    },
    async request => {
      const userId = request.user.id;
      const key = request.query.id?.toLowerCase() ?? crypto.randomUUID();
      await consumeRateLimit(db, UPLOAD_RATE_LIMIT, userId);
      const content = await readUpload(request);
      const existingFile = await findFile(db, userId, key);
      if (existingFile) return existingFile;

      await requireActivePlan(db, userId);
      await requireStorageSpace(db, userId, content.length);
      const mime = await validateUpload(content);
      return saveFile(db, fileStore, { userId, key, mime, content });
    },
  );

  app.get(
    '/files/:key',
    {
      schema: {
        operationId: 'getFile',
        produces: FILE_MIMES,
        params: z.object({ key: z.uuid() }),
        response: { 200: z.unknown().describe("The file's content") },
      },
    },
    async (request, reply) => {
      const file = await getFile(db, request.user.id, request.params.key);
      const content = await readFileContent(fileStore, file);
      return reply
        .type(file.mime)
        .header('cache-control', 'private, max-age=31536000, immutable')
        .header('vary', 'Authorization')
        .send(content);
    },
  );
};

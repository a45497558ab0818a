import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import multipart from '@fastify/multipart';
import { idSchema } from '@luumo/contract/common';
import { MAX_UPLOAD_BYTES } from '@luumo/contract/limits';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { AppError, createFieldError } from '../../errors';

export async function registerUploadParser(server: FastifyInstance): Promise<void> {
  await server.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 4, fieldSize: 100 },
  });
}

function isDiskError(error: unknown): boolean {
  return (
    error instanceof Error && 'syscall' in error && /^(open|write)$/.test(String(error.syscall))
  );
}

/** Writes the file part to `filePath`, and returns the upload's id. */
async function saveUploadForm(request: FastifyRequest, filePath: string): Promise<string> {
  let idField: unknown = randomUUID();
  let hasFile = false;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') {
        await pipeline(part.file, createWriteStream(filePath));
        hasFile = true;
      } else if (part.fieldname === 'id') {
        idField = part.value;
      }
    }
  } catch (cause) {
    if (isDiskError(cause)) throw new AppError('service_unavailable', { cause });
    const isTooLarge = cause instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw new AppError(isTooLarge ? 'upload_too_large' : 'upload_missing_file', { cause });
  }
  const id = idSchema.safeParse(idField).data;
  if (!id) throw createFieldError('id', 'invalid_value');
  if (!hasFile) throw new AppError('upload_missing_file');
  return id;
}

/** Streams the upload to a temporary file, so that slow and queued uploads hold no memory. */
export async function withUploadedFile<Result>(
  request: FastifyRequest,
  handleFile: (id: string, filePath: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'luumo-upload-')).catch((cause: unknown) => {
    throw new AppError('service_unavailable', { cause });
  });
  const filePath = path.join(directory, 'file');
  try {
    return await handleFile(await saveUploadForm(request, filePath), filePath);
  } finally {
    await rm(directory, { recursive: true, maxRetries: 2 });
  }
}

import { randomUUID } from 'node:crypto';

import multipart from '@fastify/multipart';
import { idSchema } from '@luumo/contract/common';
import { MAX_UPLOAD_BYTES } from '@luumo/contract/limits';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { AppError, createFieldError } from '../../errors';

interface UploadForm {
  id: string;
  /** A temporary file, deleted when the response ends or the client disconnects. */
  filePath: string;
}

const idPartSchema = z.object({ value: idSchema }).optional();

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

/** Streams the file to disk, so that slow and queued uploads hold no memory. */
export async function readUploadForm(request: FastifyRequest): Promise<UploadForm> {
  const { files, values } = await request.saveRequestFiles().catch((cause: unknown) => {
    if (isDiskError(cause)) throw new AppError('service_unavailable', { cause });
    const isTooLarge = cause instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw new AppError(isTooLarge ? 'upload_too_large' : 'upload_missing_file', { cause });
  });
  const idPart = idPartSchema.safeParse(values.id);
  if (!idPart.success) throw createFieldError('id', 'invalid_value');
  if (!files[0]) throw new AppError('upload_missing_file');
  return { id: idPart.data?.value ?? randomUUID(), filePath: files[0].filepath };
}

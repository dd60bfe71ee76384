import { promisify } from 'node:util';
import { MAX_IMPORT_BYTES, MAX_IMPORT_FILES } from '@university-staff/core/import';
import type { Request, Response } from 'express';
import multer from 'multer';
import { Refusal } from '../../platform/errors';
import type { ImportFile } from './files';

const receive = promisify(multer({ limits: { fileSize: MAX_IMPORT_BYTES, files: MAX_IMPORT_FILES } }).any());

export async function receiveFiles(request: Request, response: Response): Promise<ImportFile[]> {
  await receive(request, response).catch(() => {
    throw new Refusal('invalid', 'The upload is malformed');
  });
  const files = Array.isArray(request.files) ? request.files : [];
  if (files.length === 0) throw new Refusal('invalid', 'Send the files as multipart/form-data');
  return files.map(({ originalname, buffer }) => ({ name: originalname, bytes: buffer }));
}

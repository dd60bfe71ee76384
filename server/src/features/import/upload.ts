import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { MAX_IMPORT_BYTES, MAX_IMPORT_FILES } from '@university-staff/core/import';
import type { Request, Response } from 'express';
import multer, { MulterError, type StorageEngine } from 'multer';
import { Refusal } from '../../platform/errors';
import type { ImportFile } from './files';
import { MEGABYTE, tooLarge, tooManyBytes } from './limits';
import { aboutFiles } from './wording/files';

const ROOM_FOR_HEADERS = MEGABYTE;

/** Multer limits each file, and this limits their sum. */
function boundedMemory(): StorageEngine {
  let total = 0;
  async function* withinLimit(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      total += chunk.length;
      if (total > MAX_IMPORT_BYTES) throw tooManyBytes();
      yield chunk;
    }
  }
  return {
    _handleFile(_request, { stream }, done) {
      const chunks = withinLimit(stream.iterator({ destroyOnReturn: false }));
      buffer(chunks).then((bytes) => done(null, { buffer: bytes }), done);
    },
    _removeFile: (_request, _file, done) => done(null),
  };
}

export async function receiveFiles(request: Request, response: Response): Promise<ImportFile[]> {
  if (Number(request.headers['content-length']) > MAX_IMPORT_BYTES + ROOM_FOR_HEADERS) throw tooManyBytes();
  const limits = { files: MAX_IMPORT_FILES, fields: 0 };
  const receive = multer({ storage: boundedMemory(), limits, defParamCharset: 'utf8' }).any();
  const howToSend = 'Send one or more files as multipart/form-data, and options in the query';
  await promisify(receive)(request, response).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_COUNT')
      throw tooLarge(aboutFiles.tooManyFiles);
    throw new Refusal('invalid', howToSend);
  });
  const files = Array.isArray(request.files) ? request.files : [];
  if (files.length === 0) throw new Refusal('invalid', howToSend);
  return files.map((file) => ({ name: file.originalname, bytes: file.buffer }));
}

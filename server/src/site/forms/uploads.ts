import {promisify} from 'node:util';
import {Refusal} from '@stampwell/domain';
import type {Request, Response} from 'express';
import multer, {MulterError, type StorageEngine} from 'multer';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_FIELD_COUNT = 100;
const MAX_FIELD_BYTES = 100_000;

/** Place the file's field last in its form: parsing stops at a file over the limit. */
export interface UploadOptions {
  fieldName: string;
  maxMegabytes: number;
  /** Defaults to memory. */
  storage?: StorageEngine;
}

/** Parses a multipart body into `request.body` and, if a file was chosen, `request.file`. */
export async function parseUpload(
  request: Request,
  response: Response,
  {fieldName, maxMegabytes, storage}: UploadOptions,
): Promise<void> {
  const parseBody = multer({
    storage,
    defParamCharset: 'utf8',
    limits: {
      files: 1,
      fileSize: maxMegabytes * BYTES_PER_MEGABYTE,
      fields: MAX_FIELD_COUNT,
      fieldSize: MAX_FIELD_BYTES,
    },
  }).single(fieldName);

  try {
    await promisify(parseBody)(request, response);
  } catch (error) {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? Refusal.forField(
          fieldName,
          `The file is larger than the limit of ${maxMegabytes} MB.`,
        )
      : new Refusal(
          'invalid_input',
          'The upload was incomplete or too large. Please try again.',
        );
  }
}

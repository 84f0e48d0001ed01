import { mkdir } from 'node:fs';
import type { MulterModuleOptions } from '@nestjs/platform-express';
import { ATTACHMENT_LIMITS, MEGABYTE } from '@sidetowel/shared';
import { diskStorage } from 'multer';
import type { Settings } from '../config/settings';
import { getTemporaryDirectory } from './file-store';

/** Streams an upload to a temporary file, so that its size does not affect memory. */
export function createUploadOptions(settings: Settings): MulterModuleOptions {
  const directory = getTemporaryDirectory(settings);
  return {
    storage: diskStorage({
      destination: (_request, _file, callback) =>
        mkdir(directory, { recursive: true }, error => callback(error, directory)),
    }),
    defParamCharset: 'utf8',
    // One byte more than the largest limit, so that a file of exactly that size is accepted.
    limits: { fileSize: ATTACHMENT_LIMITS.video.maxMegabytes * MEGABYTE + 1, files: 1, fields: 10 },
  };
}

import { mkdir } from 'node:fs';
import { rm } from 'node:fs/promises';
import {
  Injectable,
  PayloadTooLargeException,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import type { MulterModuleOptions } from '@nestjs/platform-express';
import { ATTACHMENT_LIMITS, MEGABYTE } from '@sidetowel/shared';
import type { Request } from 'express';
import { diskStorage } from 'multer';
import { lastValueFrom, of, type Observable } from 'rxjs';
import { InvalidFieldsException } from '../common/exceptions';
import type { Settings } from '../config/settings';
import { getTemporaryDirectory } from './file-store';

const { photo, file, video } = ATTACHMENT_LIMITS;
const TOO_LARGE_MESSAGE =
  `This file is too large. The limit is ${photo.maxMegabytes} MB for a photo, ` +
  `${file.maxMegabytes} MB for a file and ${video.maxMegabytes} MB for a video`;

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
    limits: { fileSize: video.maxMegabytes * MEGABYTE + 1, files: 1, fields: 10 },
  };
}

/** Wraps `FileInterceptor`: names the size limits, and removes the temporary file afterwards. */
@Injectable()
export class UploadInterceptor implements NestInterceptor {
  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    const request = context.switchToHttp().getRequest<Request>();
    try {
      return of(await lastValueFrom(next.handle()));
    } catch (error) {
      throw error instanceof PayloadTooLargeException
        ? new InvalidFieldsException({ file: TOO_LARGE_MESSAGE })
        : error;
    } finally {
      if (request.file?.path) await rm(request.file.path, { force: true });
    }
  }
}

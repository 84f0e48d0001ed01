import { rm } from 'node:fs/promises';
import {
  Injectable,
  PayloadTooLargeException,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { ATTACHMENT_LIMITS } from '@sidetowel/shared';
import type { Request } from 'express';
import { lastValueFrom, of, type Observable } from 'rxjs';
import { InvalidFieldsException } from '../common/exceptions';

const { photo, file, video } = ATTACHMENT_LIMITS;
const TOO_LARGE_MESSAGE =
  `This file is too large. The limit is ${photo.maxMegabytes} MB for a photo, ` +
  `${file.maxMegabytes} MB for a file and ${video.maxMegabytes} MB for a video`;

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

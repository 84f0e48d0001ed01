import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import type { Request } from 'express';
import { Strategy } from 'passport-http-bearer';
import type { Actor } from '../scope/actor';
import { SessionsService } from './sessions.service';

@Injectable()
export class BearerStrategy extends PassportStrategy(Strategy) {
  constructor(private readonly sessions: SessionsService) {
    super({ passReqToCallback: true });
  }

  /** Passport also reads `access_token` from the URL, where a proxy would log it. That is refused. */
  validate(request: Request, token: unknown): Promise<Actor | null> | null {
    if (typeof token !== 'string' || request.query.access_token) return null;
    return this.sessions.findActor(token);
  }
}

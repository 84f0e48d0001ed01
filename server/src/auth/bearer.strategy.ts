import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { Strategy } from 'passport-http-bearer';
import type { Actor } from '../scope/actor';
import { SessionsService } from './sessions.service';

@Injectable()
export class BearerStrategy extends PassportStrategy(Strategy) {
  constructor(private readonly sessions: SessionsService) {
    super();
  }

  validate(token: unknown): Promise<Actor | null> | null {
    return typeof token === 'string' ? this.sessions.findActor(token) : null;
  }
}

import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import {
  signInSchema,
  signUpSchema,
  type AuthResponse,
  type SignInInput,
  type SignUpInput,
} from '@sidetowel/shared';
import type { Actor } from '../scope/actor';
import { ThrottleAccount, ThrottleAddress } from '../throttling/throttle.decorators';
import { AuthService } from './auth.service';
import { CurrentActor, Public } from './decorators';
import { SessionsService } from './sessions.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
  ) {}

  @Public()
  @Post('signup')
  @ThrottleAddress()
  signUp(@Body({ schema: signUpSchema }) input: SignUpInput): Promise<AuthResponse> {
    return this.auth.signUp(input);
  }

  @Public()
  @Post('signin')
  @ThrottleAccount('sign_in')
  @HttpCode(HttpStatus.OK)
  signIn(@Body({ schema: signInSchema }) input: SignInInput): Promise<AuthResponse> {
    return this.auth.signIn(input);
  }

  @Post('signout')
  @HttpCode(HttpStatus.NO_CONTENT)
  signOut(@CurrentActor() actor: Actor): Promise<void> {
    return this.sessions.deleteSession(actor.sessionId);
  }
}

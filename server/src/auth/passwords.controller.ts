import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import {
  changePasswordSchema,
  requestResetCodeSchema,
  resetPasswordSchema,
  type AuthResponse,
  type ChangePasswordInput,
  type RequestResetCodeInput,
  type ResetPasswordInput,
} from '@sidetowel/shared';
import type { Actor } from '../scope/actor';
import { ThrottleAccount } from '../throttling/throttle.decorators';
import { CurrentActor, Public } from './decorators';
import { PasswordsService } from './passwords.service';

@Controller()
export class PasswordsController {
  constructor(private readonly passwords: PasswordsService) {}

  @Public()
  @Post('auth/password/forgot')
  @ThrottleAccount('request_reset_code')
  @HttpCode(HttpStatus.NO_CONTENT)
  sendResetCode(
    @Body({ schema: requestResetCodeSchema }) input: RequestResetCodeInput,
  ): Promise<void> {
    return this.passwords.sendResetCode(input.email);
  }

  @Public()
  @Post('auth/password/reset')
  @ThrottleAccount('submit_reset_code')
  @HttpCode(HttpStatus.OK)
  resetPassword(
    @Body({ schema: resetPasswordSchema }) input: ResetPasswordInput,
  ): Promise<AuthResponse> {
    return this.passwords.resetPassword(input);
  }

  @Post('me/password')
  @ThrottleAccount('confirm_password')
  @HttpCode(HttpStatus.NO_CONTENT)
  changePassword(
    @CurrentActor() actor: Actor,
    @Body({ schema: changePasswordSchema }) input: ChangePasswordInput,
  ): Promise<void> {
    return this.passwords.changePassword(actor, input);
  }
}

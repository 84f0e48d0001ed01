import { Body, Controller, HttpCode, HttpStatus, Put } from '@nestjs/common';
import { savePushTokenSchema, type SavePushTokenInput } from '@sidetowel/shared';
import { CurrentActor } from '../auth/decorators';
import type { Actor } from '../scope/actor';
import { PushTokenService } from './push-token.service';

@Controller('me/push-token')
export class PushTokenController {
  constructor(private readonly pushTokens: PushTokenService) {}

  @Put()
  @HttpCode(HttpStatus.NO_CONTENT)
  savePushToken(
    @CurrentActor() actor: Actor,
    @Body({ schema: savePushTokenSchema }) { token }: SavePushTokenInput,
  ): Promise<void> {
    return this.pushTokens.savePushToken(actor.sessionId, token);
  }
}

import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import {
  acceptInviteSchema,
  previewInviteSchema,
  type AcceptInviteInput,
  type AuthResponse,
  type InvitePreview,
  type PreviewInviteInput,
} from '@sidetowel/shared';
import { Public } from '../auth/decorators';
import { ThrottleAddress } from '../throttling/throttle.decorators';
import { InviteAcceptanceService, UnusableInviteException } from './invite-acceptance.service';

@Controller('auth/invite')
@Public()
@ThrottleAddress()
export class InviteAcceptanceController {
  constructor(private readonly acceptance: InviteAcceptanceService) {}

  @Post('preview')
  @HttpCode(HttpStatus.OK)
  async previewInvite(
    @Body({ schema: previewInviteSchema }) input: PreviewInviteInput,
  ): Promise<InvitePreview> {
    const preview = await this.acceptance.findPreview(input.token);
    if (!preview) throw new UnusableInviteException('unknown');
    return preview;
  }

  @Post('accept')
  acceptInvite(
    @Body({ schema: acceptInviteSchema }) input: AcceptInviteInput,
  ): Promise<AuthResponse> {
    return this.acceptance.acceptInvite(input);
  }
}

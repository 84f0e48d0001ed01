import { Body, Controller, Get, HttpCode, HttpStatus, Patch, Post } from '@nestjs/common';
import {
  deleteRequestSchema,
  updateProfileSchema,
  type DeleteRequestInput,
  type UpdateProfileInput,
  type User,
} from '@sidetowel/shared';
import { CurrentActor } from '../auth/decorators';
import type { Actor } from '../scope/actor';
import { ThrottleAccount } from '../throttling/throttle.decorators';
import { DataDeletionService } from './data-deletion.service';
import { ProfileService } from './profile.service';

@Controller('me')
export class ProfileController {
  constructor(
    private readonly profiles: ProfileService,
    private readonly dataDeletion: DataDeletionService,
  ) {}

  @Get()
  getProfile(@CurrentActor() actor: Actor): Promise<User> {
    return this.profiles.getProfile(actor.id);
  }

  @Patch()
  updateProfile(
    @CurrentActor() actor: Actor,
    @Body({ schema: updateProfileSchema }) input: UpdateProfileInput,
  ): Promise<User> {
    return this.profiles.updateProfile(actor.id, input);
  }

  @Post('delete-request')
  @ThrottleAccount('confirm_password')
  @HttpCode(HttpStatus.NO_CONTENT)
  requestDeletion(
    @CurrentActor() actor: Actor,
    @Body({ schema: deleteRequestSchema }) input: DeleteRequestInput,
  ): Promise<void> {
    return this.dataDeletion.requestDeletion(actor, input.password);
  }
}

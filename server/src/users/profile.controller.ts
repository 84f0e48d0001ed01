import { Body, Controller, Get, Patch } from '@nestjs/common';
import { updateProfileSchema, type UpdateProfileInput, type User } from '@sidetowel/shared';
import { CurrentActor } from '../auth/decorators';
import type { Actor } from '../scope/actor';
import { ProfileService } from './profile.service';

@Controller('me')
export class ProfileController {
  constructor(private readonly profiles: ProfileService) {}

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
}

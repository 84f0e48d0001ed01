import { Module } from '@nestjs/common';
import { MembersController } from './members.controller';
import { MembersService } from './members.service';
import { ProfileController } from './profile.controller';
import { ProfileService } from './profile.service';

@Module({
  controllers: [ProfileController, MembersController],
  providers: [ProfileService, MembersService],
  exports: [ProfileService],
})
export class UsersModule {}

import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { MessagingModule } from '../messaging/messaging.module';
import { UsersModule } from '../users/users.module';
import { InviteAcceptanceController } from './invite-acceptance.controller';
import { InviteAcceptanceService } from './invite-acceptance.service';
import { InviteIssuerService } from './invite-issuer.service';
import { InvitePageController } from './invite-page.controller';
import { InvitesController } from './invites.controller';
import { InvitesService } from './invites.service';

@Module({
  imports: [AuthModule, MessagingModule, UsersModule],
  controllers: [InvitesController, InviteAcceptanceController, InvitePageController],
  providers: [InvitesService, InviteIssuerService, InviteAcceptanceService],
})
export class InvitesModule {}

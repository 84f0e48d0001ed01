import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { MessagingModule } from '../messaging/messaging.module';
import { ThrottlingModule } from '../throttling/throttling.module';
import { UsersModule } from '../users/users.module';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { BearerStrategy } from './bearer.strategy';
import { PasswordsController } from './passwords.controller';
import { PasswordsService } from './passwords.service';
import { SessionGuard } from './session.guard';
import { SessionsService } from './sessions.service';

@Module({
  imports: [MessagingModule, ThrottlingModule, UsersModule],
  controllers: [AuthController, PasswordsController],
  providers: [
    AuthService,
    PasswordsService,
    SessionsService,
    BearerStrategy,
    { provide: APP_GUARD, useClass: SessionGuard },
  ],
  exports: [AuthService],
})
export class AuthModule {}

import { Injectable, UnauthorizedException } from '@nestjs/common';
import { hash } from '@node-rs/argon2';
import type { AuthResponse, SignInInput, SignUpInput } from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import { Clock } from '../common/clock';
import { InvalidFieldsException } from '../common/exceptions';
import { isUniqueViolation } from '../database/query-errors';
import { OrganizationEntity } from '../organizations/entities/organization.entity';
import { ThrottleCountersService } from '../throttling/throttle-counters.service';
import { UserEntity } from '../users/entities/user.entity';
import { findMemberByEmail } from '../users/find-member';
import { ProfileService } from '../users/profile.service';
import { verifySecret } from './secrets';
import { SessionsService } from './sessions.service';

@Injectable()
export class AuthService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly sessions: SessionsService,
    private readonly profiles: ProfileService,
    private readonly throttleCounters: ThrottleCountersService,
  ) {}

  async signUp({ name, email, password, organizationName }: SignUpInput): Promise<AuthResponse> {
    const passwordHash = await hash(password);
    try {
      const owner = await this.database.transaction(async transaction => {
        const organization = await transaction.save(OrganizationEntity, {
          name: organizationName,
          createdAt: this.clock.now(),
        });
        return transaction.save(UserEntity, {
          orgId: organization.id,
          name,
          email,
          passwordHash,
          role: 'owner',
        });
      });
      return await this.startSession(owner.id);
    } catch (error) {
      if (!isUniqueViolation(error)) throw error;
      throw new InvalidFieldsException({
        email: 'This email already has an account. Sign in instead',
      });
    }
  }

  async signIn({ email, password }: SignInInput): Promise<AuthResponse> {
    const user = await findMemberByEmail(this.database, email);
    const isPasswordValid = await verifySecret(user?.passwordHash, password);
    if (!user || !isPasswordValid) throw new UnauthorizedException('Wrong email or password');
    await this.throttleCounters.resetCounters(email, ['sign_in']);
    return this.startSession(user.id);
  }

  async startSession(userId: string): Promise<AuthResponse> {
    return {
      token: await this.sessions.createSession(userId),
      user: await this.profiles.getProfile(userId),
    };
  }
}

import { Injectable } from '@nestjs/common';
import {
  DEFAULT_NOTIFICATION_PREFERENCES,
  type UpdateProfileInput,
  type User,
} from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import { OrganizationEntity } from '../organizations/entities/organization.entity';
import { UserEntity } from './entities/user.entity';

@Injectable()
export class ProfileService {
  constructor(private readonly database: EntityManager) {}

  async getProfile(userId: string): Promise<User> {
    const user = await this.database.findOneByOrFail(UserEntity, { id: userId });
    const organization = await this.database.findOneByOrFail(OrganizationEntity, {
      id: user.orgId,
    });
    return {
      id: user.id,
      orgId: user.orgId,
      organizationName: organization.name,
      name: user.name,
      email: user.email,
      phone: user.phone,
      role: user.role,
      locationIds: user.locationIds,
      tempUnit: user.tempUnit,
      dashboardLayout: user.dashboardLayout,
      notificationPreferences: {
        ...DEFAULT_NOTIFICATION_PREFERENCES,
        ...user.notificationPreferences,
      },
    };
  }

  async updateProfile(userId: string, input: UpdateProfileInput): Promise<User> {
    await this.database.transaction(async transaction => {
      const user = await transaction.findOneOrFail(UserEntity, {
        where: { id: userId },
        lock: { mode: 'for_no_key_update' },
      });
      await transaction.update(UserEntity, userId, {
        ...input,
        notificationPreferences: {
          ...user.notificationPreferences,
          ...input.notificationPreferences,
        },
      });
    });
    return this.getProfile(userId);
  }
}

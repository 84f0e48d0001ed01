import type {
  DashboardLayout,
  NotificationPreferences,
  Role,
  TemperatureUnit,
} from '@sidetowel/shared';
import { Column, Entity, Index } from 'typeorm';
import { OrganizationRecord } from '../../scope/organization-record';

/** The row outlives the membership, because runs and tasks read the name from it. */
@Entity('users')
@Index(['orgId', 'name'])
@Index(['email'], { unique: true, where: 'removed_at IS NULL' })
@Index(['id'], { where: 'deletion_pending' })
export class UserEntity extends OrganizationRecord {
  @Column('text')
  name!: string;

  /** Trimmed and in lower case. */
  @Column('text')
  email!: string;

  @Column('text', { nullable: true })
  phone!: string | null;

  /** Empty once the membership has ended. */
  @Column('text')
  passwordHash!: string;

  @Column('text')
  role!: Role;

  /** Empty for an owner, who accesses every location. */
  @Column('uuid', { array: true, default: '{}' })
  locationIds!: string[];

  @Column('text', { default: 'F' })
  tempUnit!: TemperatureUnit;

  @Column('jsonb', { nullable: true })
  dashboardLayout!: DashboardLayout | null;

  /** Only the preferences that the user has set; the others take their defaults. */
  @Column('jsonb', { default: {} })
  notificationPreferences!: Partial<NotificationPreferences>;

  @Column('timestamptz', { nullable: true })
  removedAt!: Date | null;

  /** True from a deletion request until the deletion job has erased the row. */
  @Column('boolean', { default: false })
  deletionPending!: boolean;
}

import type { InviteStatus, Role } from '@sidetowel/shared';
import { Column, Entity, Index } from 'typeorm';
import { OrganizationRecord } from '../../scope/organization-record';

@Entity('invites')
@Index(['orgId', 'contact'])
@Index(['expiresAt'])
export class InviteEntity extends OrganizationRecord {
  /** A lower-case email address or an E.164 number. */
  @Column('text')
  contact!: string;

  @Column('text')
  role!: Role;

  @Column('uuid', { array: true })
  locationIds!: string[];

  /** Lags behind `expiresAt` until the expiry job runs: read it through `getInviteStatus`. */
  @Column('text')
  status!: InviteStatus;

  @Column('text', { unique: true })
  codeHash!: string;

  @Column('timestamptz')
  expiresAt!: Date;

  /** The user who issued the current code. */
  @Column('uuid')
  inviterId!: string;

  @Column('uuid', { nullable: true })
  acceptedUserId!: string | null;
}

import type { AttachmentOwnerType } from '@sidetowel/shared';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

// Has no foreign keys: a row must outlive its owner until the purge job has removed its file.
@Entity('attachments')
@Index(['ownerId'])
@Index(['orgId', 'locationId'])
@Index(['id'], { where: 'deleted' })
export class AttachmentEntity {
  /** May be made by the phone, as the idempotency key of an upload. */
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  orgId!: string;

  @Column('uuid')
  uploaderId!: string;

  /** Null until a record claims the file. Until then only its uploader can read it. */
  @Column('text', { nullable: true })
  ownerType!: AttachmentOwnerType | null;

  @Column('uuid', { nullable: true })
  ownerId!: string | null;

  /** The owner's location. Null for an owner that belongs to the whole organization. */
  @Column('uuid', { nullable: true })
  locationId!: string | null;

  /** The name in the files directory. Null while a run waits for the upload. */
  @Column('uuid', { nullable: true })
  storageKey!: string | null;

  @Column('text', { default: '' })
  name!: string;

  @Column('text', { default: '' })
  mime!: string;

  @Column('integer', { default: 0 })
  size!: number;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('boolean', { default: false })
  deleted!: boolean;
}

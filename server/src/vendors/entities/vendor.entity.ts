import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { OrganizationEntity } from '../../organizations/entities/organization.entity';

@Entity('vendors')
@Index(['orgId', 'cityKey'])
// Makes the directory import idempotent.
@Index(['cityKey', 'category', 'name', 'phone'], { unique: true, where: 'org_id IS NULL' })
@Check('shared = (org_id IS NULL)')
export class VendorEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** Null for an entry of the shared directory. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => OrganizationEntity, { onDelete: 'CASCADE' })
  orgId!: string | null;

  /** A non-null sort key that lists an organization's own vendors first. */
  @Column('boolean', { default: false })
  shared!: boolean;

  @Column('text')
  name!: string;

  @Column('text')
  category!: string;

  @Column('text')
  city!: string;

  /** `city` after `normalizeSearchText`. */
  @Column('text')
  cityKey!: string;

  /** E.164. */
  @Column('text')
  phone!: string;
}

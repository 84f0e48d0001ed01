import { Column, ForeignKey, PrimaryGeneratedColumn } from 'typeorm';
import { OrganizationEntity } from '../organizations/entities/organization.entity';

/** The base of an entity that belongs to an organization and is deleted with it. */
export abstract class OrganizationRecord {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => OrganizationEntity, { onDelete: 'CASCADE' })
  orgId!: string;
}

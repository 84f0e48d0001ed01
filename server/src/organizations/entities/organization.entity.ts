import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('organizations')
export class OrganizationEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  name!: string;

  @Column('timestamptz')
  createdAt!: Date;

  /** True from a deletion request until the erasure job has deleted the row. */
  @Column('boolean', { default: false })
  deletionPending!: boolean;
}

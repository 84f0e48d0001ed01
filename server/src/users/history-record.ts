import { Column, JoinColumn, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';
import { UserEntity } from '../users/entities/user.entity';

/** The base of a history entry. The name is read from the user, so an erasure also covers it. */
export abstract class HistoryRecord {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  recordedById!: string;

  // Needs no foreign key: a user's row is deleted only with the organization.
  @ManyToOne(() => UserEntity, { createForeignKeyConstraints: false })
  @JoinColumn({ name: 'recorded_by_id' })
  recordedBy!: UserEntity;
}

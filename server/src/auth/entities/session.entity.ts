import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { UserEntity } from '../../users/entities/user.entity';

@Entity('sessions')
export class SessionEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text', { unique: true })
  tokenHash!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  userId!: string;

  @Column('timestamptz')
  lastUsedAt!: Date;

  /** Stored on the session, so that signing out stops push to that device. */
  @Index({ where: 'push_token IS NOT NULL' })
  @Column('text', { nullable: true })
  pushToken!: string | null;
}

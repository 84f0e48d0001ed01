import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { UserEntity } from '../../users/entities/user.entity';
import { ReminderEventEntity } from './reminder-event.entity';

/** An event in one user's inbox. `orgId`, `locationId` and `createdAt` are copied from the event. */
@Entity('reminders')
@Index(['eventId', 'userId'], { unique: true })
@Index(['userId', 'createdAt', 'id'])
@Index(['userId', 'createdAt'], { where: 'read_at IS NULL' })
export class ReminderEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => ReminderEventEntity, { onDelete: 'CASCADE' })
  eventId!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  userId!: string;

  @Column('uuid')
  orgId!: string;

  @Column('uuid')
  locationId!: string;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz', { nullable: true })
  readAt!: Date | null;
}

import {
  DEFAULT_REMIND_DAYS_BEFORE,
  type CalendarDate,
  type DocumentKind,
} from '@sidetowel/shared';
import { Column, Entity, Index, JoinColumn, ManyToOne } from 'typeorm';
import { LocationRecord } from '../../scope/location-record';
import { UserEntity } from '../../users/entities/user.entity';

@Entity('documents')
@Index(['locationId', 'expiresAt'])
@Index(['expiresAt'])
@Index(['holderId'])
export class DocumentEntity extends LocationRecord {
  @Column('text')
  kind!: DocumentKind;

  @Column('text')
  name!: string;

  /** The linked member. Always null for a license, which must survive a member's erasure. */
  @Column('uuid', { nullable: true })
  holderId!: string | null;

  @ManyToOne(() => UserEntity, { onDelete: 'CASCADE' })
  @JoinColumn({ name: 'holder_id' })
  holder?: UserEntity | null;

  /** Null when `holderId` is set: the name is then read from `holder`. */
  @Column('text', { nullable: true })
  holderName!: string | null;

  @Column('date')
  expiresAt!: CalendarDate;

  @Column('integer', { default: DEFAULT_REMIND_DAYS_BEFORE })
  remindDaysBefore!: number;
}

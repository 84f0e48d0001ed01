import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../../users/entities/user.entity';

/** A user's latest password reset code. */
@Entity('password_resets')
export class PasswordResetEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  userId!: string;

  /** Argon2, because a fast hash of eight digits is reversible by brute force. */
  @Column('text')
  codeHash!: string;

  @Column('timestamptz')
  expiresAt!: Date;
}

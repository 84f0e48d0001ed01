import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { SessionEntity } from '../auth/entities/session.entity';

/** Orders concurrent registrations of one token, so that exactly one session keeps it. */
const LOCK_TOKEN_SQL =
  "SELECT pg_advisory_xact_lock(hashtext('sidetowel.push_token'), hashtext($1))";

@Injectable()
export class PushTokenService {
  constructor(private readonly database: EntityManager) {}

  /** Moves the token to this session, so that the previous user of a shared phone gets no push. */
  async savePushToken(sessionId: string, pushToken: string | null): Promise<void> {
    await this.database.transaction(async transaction => {
      if (pushToken !== null) {
        await transaction.query(LOCK_TOKEN_SQL, [pushToken]);
        await transaction.update(SessionEntity, { pushToken }, { pushToken: null });
      }
      await transaction.update(SessionEntity, sessionId, { pushToken });
    });
  }
}

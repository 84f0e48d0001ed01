import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DAY_MS, HOUR_MS } from '@sidetowel/shared';
import { EntityManager, LessThanOrEqual } from 'typeorm';
import { Clock } from '../common/clock';
import { prepareStatement } from '../database/prepared-statement';
import type { Actor } from '../scope/actor';
import { SessionEntity } from './entities/session.entity';
import { createToken, hashToken } from './secrets';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

/** Bounds how often `lastUsedAt` is written, so that most requests only read. */
const SESSION_TOUCH_INTERVAL_MS = HOUR_MS;

// Runs on every request, where building the query would cost more than running it.
const FIND_ACTOR_SQL = `
  SELECT users.id, users.org_id AS "orgId", users.role, users.location_ids AS "locationIds",
         sessions.id AS "sessionId", sessions.last_used_at AS "lastUsedAt"
  FROM sessions JOIN users ON users.id = sessions.user_id
  WHERE sessions.token_hash = $1 AND users.removed_at IS NULL`;

const executeFindActor = prepareStatement<Actor & { lastUsedAt: Date }>(
  'find_actor',
  FIND_ACTOR_SQL,
);

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
  ) {}

  /** Returns the session's token. Only its hash is stored. */
  async createSession(userId: string): Promise<string> {
    const token = createToken();
    await this.database.insert(SessionEntity, {
      userId,
      tokenHash: hashToken(token),
      lastUsedAt: this.clock.now(),
    });
    return token;
  }

  async findActor(token: string): Promise<Actor | null> {
    const [row] = await executeFindActor(this.database, [hashToken(token)]);
    if (!row) return null;

    const { lastUsedAt, ...actor } = row;
    const now = this.clock.now();
    const idleMs = now.getTime() - lastUsedAt.getTime();
    if (idleMs >= SESSION_IDLE_TIMEOUT_MS) return null;
    if (idleMs >= SESSION_TOUCH_INTERVAL_MS) {
      await this.database.update(SessionEntity, actor.sessionId, { lastUsedAt: now });
    }
    return actor;
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.database.delete(SessionEntity, sessionId);
  }

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async deleteExpiredSessions(): Promise<void> {
    const cutoff = new Date(this.clock.now().getTime() - SESSION_IDLE_TIMEOUT_MS);
    await this.database.delete(SessionEntity, { lastUsedAt: LessThanOrEqual(cutoff) });
  }
}

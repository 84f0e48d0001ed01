import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import type { ThrottlerStorage } from '@nestjs/throttler';
import { EntityManager, In, LessThanOrEqual } from 'typeorm';
import { Clock } from '../common/clock';
import { ThrottleCounterEntity } from './entities/throttle-counter.entity';
import { getAccountKey, THROTTLED_ACTIONS } from './throttle-limits';

// One statement, so that concurrent attempts cannot read the same count.
const INCREMENT_SQL = `
  INSERT INTO throttle_counters AS counter (key, hit_count, expires_at) VALUES ($1, 1, $2)
  ON CONFLICT (key) DO UPDATE SET
    hit_count = CASE WHEN counter.expires_at > $3 THEN counter.hit_count + 1 ELSE 1 END,
    expires_at = CASE WHEN counter.expires_at > $3 THEN counter.expires_at ELSE $2 END
  RETURNING key, hit_count AS "hitCount", expires_at AS "expiresAt"`;

/** Counts attempts in PostgreSQL, so that a limit holds across servers and restarts. */
@Injectable()
export class ThrottleCountersService implements ThrottlerStorage {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
  ) {}

  async increment(key: string, ttlMs: number, limit: number) {
    const now = this.clock.now();
    const [{ hitCount, expiresAt }] = await this.database.query<[ThrottleCounterEntity]>(
      INCREMENT_SQL,
      [key, new Date(now.getTime() + ttlMs), now],
    );
    const remainingSeconds = Math.ceil((expiresAt.getTime() - now.getTime()) / 1000);
    return {
      totalHits: hitCount,
      isBlocked: hitCount > limit,
      timeToExpire: remainingSeconds,
      timeToBlockExpire: remainingSeconds,
    };
  }

  async resetCounters(account: string, actions = THROTTLED_ACTIONS): Promise<void> {
    const keys = actions.map(action => getAccountKey(action, account));
    await this.database.delete(ThrottleCounterEntity, { key: In(keys) });
  }

  @Cron(CronExpression.EVERY_10_MINUTES, { waitForCompletion: true })
  async deleteExpiredCounters(): Promise<void> {
    await this.database.delete(ThrottleCounterEntity, {
      expiresAt: LessThanOrEqual(this.clock.now()),
    });
  }
}

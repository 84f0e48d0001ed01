import type { PoolClient, QueryResultRow } from 'pg';
import { QueryFailedError, type EntityManager } from 'typeorm';

/**
 * Returns a function that runs `text` like `EntityManager.query`, except that each connection parses
 * and plans it only once. For frequent statements that take longer to plan than to run.
 */
export function prepareStatement<Row extends QueryResultRow>(name: string, text: string) {
  return async (database: EntityManager, values: unknown[]): Promise<Row[]> => {
    const queryRunner = database.queryRunner ?? database.dataSource.createQueryRunner();
    try {
      // TypeORM cannot name a statement, so this uses the pg client that it connects.
      const client: PoolClient = await queryRunner.connect();
      return (await client.query<Row>({ name, text, values })).rows;
    } catch (error) {
      throw new QueryFailedError(text, values, error as Error);
    } finally {
      if (!database.queryRunner) await queryRunner.release();
    }
  };
}

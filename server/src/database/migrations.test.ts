import { DataSource } from 'typeorm';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();

test('the migrations produce exactly the schema that the entities describe', async () => {
  const { upQueries } = await server.app.get(DataSource).driver.createSchemaBuilder().log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);
});

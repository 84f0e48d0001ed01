import { requireBody } from '../../test/support/api-client';
import { setUpTestServer } from '../../test/support/test-server';

const server = setUpTestServer();
let paths;

beforeAll(async () => {
  ({ paths } = await requireBody(server.createClient().get('/openapi.json')));
});

test('the document describes request bodies', () => {
  const { schema } = paths['/templates'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['title', 'category', 'items', 'recurrence', 'dueTime']);
});

test('the document describes the file and the text fields of an upload', () => {
  const { schema } = paths['/attachments'].post.requestBody.content['multipart/form-data'];
  expect(schema).toMatchObject({
    required: ['file'],
    properties: { file: { format: 'binary' }, id: { format: 'uuid' } },
  });
});

test('an operation lists its success status and the error body', () => {
  expect(Object.keys(paths['/templates'].post.responses)).toEqual(['201', '4XX']);
});

test('/docs does not make a browser request its assets over HTTPS', async () => {
  const { headers } = await server.createClient().get('/docs');
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
});

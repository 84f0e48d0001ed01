import { requireBody } from '../support/api-client';
import { createOwner } from '../support/factories';
import { setUpTestServer } from '../support/test-server';
import { callRoute, createRecords } from './records';
import { buildValidInput, PROTECTED_ROUTES, PUBLIC_ROUTES } from './route-table';

const MALFORMED_VALUES = [null, '', '\0', '\ud800', '9999-99-99', -1, 1e21, true, [null], {}];

// A multipart body holds only text, and the attachment tests cover it.
const ROUTES = [...PUBLIC_ROUTES.map(([route]) => route), ...Object.keys(PROTECTED_ROUTES)].filter(
  route => route !== 'POST /attachments',
);

const server = setUpTestServer();
let records, openApiPaths;

beforeAll(async () => {
  records = await createRecords(await createOwner(server), 'Downtown');
  ({ paths: openApiPaths } = await requireBody(server.createClient().get('/openapi.json')));
});

/** The query parameters and body fields that the OpenAPI document lists for `route`. */
function listFieldNames(route) {
  const [method, path] = route.split(' ');
  const operation = openApiPaths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
  const queryParameters = operation.parameters.filter(parameter => parameter.in === 'query');
  const bodyFields = operation.requestBody?.content['application/json'].schema.properties ?? {};
  return [...queryParameters.map(parameter => parameter.name), ...Object.keys(bodyFields)];
}

test.each(ROUTES)('no malformed field of %s causes a server error', async route => {
  const failedInputs = [];
  for (const fieldName of listFieldNames(route)) {
    for (const value of MALFORMED_VALUES) {
      const validInput = route in PROTECTED_ROUTES ? buildValidInput(route, records) : {};
      const input = { ...validInput, [fieldName]: value };
      const { outcome } = await callRoute(records.owner, route, records, input);
      if (outcome >= 500) failedInputs.push(input);
    }
  }
  expect(failedInputs).toEqual([]);
});

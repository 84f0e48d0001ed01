import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule, type ApiResponseOptions } from '@nestjs/swagger';

const DESCRIPTION = `
- \`POST /auth/signup\` and \`POST /auth/signin\` answer \`{ token, user }\`. Send the token in the
  header \`Authorization: Bearer <token>\`.
- A list answers \`{ items, nextCursor }\`. Send \`nextCursor\` as \`cursor\` for the next page.
- Temperatures are in °F. A date is \`YYYY-MM-DD\` in the location's time zone.
- \`null\` clears a nullable field. In any other field it is the same as omitting the field.
- To attach a file, upload it to \`POST /attachments\`, then send its \`id\` in \`attachmentIds\`.`;

const CLIENT_ERROR_RESPONSE: ApiResponseOptions = {
  status: '4XX',
  description:
    "401: no valid session. 403: not allowed for the caller's role or locations. " +
    '404: no such record in the organization. 409: conflict with the stored record. ' +
    '422: invalid input, with a message for each field. 429: too many attempts.',
  schema: {
    type: 'object',
    required: ['message'],
    properties: {
      message: { type: 'string' },
      fields: { type: 'object', additionalProperties: { type: 'string' } },
    },
    example: { message: 'Say what to check', fields: { 'items.0.label': 'Say what to check' } },
  },
};

/** Serves the OpenAPI document at /openapi.json, and Swagger UI at /docs. */
export function serveOpenApi(app: INestApplication): void {
  const config = new DocumentBuilder()
    .setTitle('Sidetowel API')
    .setDescription(DESCRIPTION)
    .addBearerAuth({ type: 'http', bearerFormat: 'session token' })
    .addSecurityRequirements('bearer')
    .addGlobalResponse(CLIENT_ERROR_RESPONSE)
    .build();
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, config), {
    customSiteTitle: config.info.title,
    jsonDocumentUrl: 'openapi.json',
  });
}

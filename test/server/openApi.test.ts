import SwaggerParser from '@apidevtools/swagger-parser';
import {setUpServer} from '../support/setUpServer';

const server = setUpServer();

test('the API describes itself in valid OpenAPI', async () => {
  const {paths} = await SwaggerParser.validate(
    await server.api.read('/openapi.json'),
  );

  expect(paths['/requests/{id}/decide'].post).toMatchObject({
    parameters: [
      {name: 'id', required: true},
      {name: 'Idempotency-Key', required: false},
    ],
    requestBody: {
      content: {'application/json': {schema: {required: ['decision']}}},
    },
  });
});

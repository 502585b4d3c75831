import {
  actionKeySchema,
  type Endpoint,
  endpoints,
  REFUSALS,
} from '@stampwell/domain';
import {omit} from 'es-toolkit';
import * as z from 'zod';
import {version} from '../../../package.json';

const refusalSchema = z.looseObject({
  error: z.enum(Object.keys(REFUSALS)),
  message: z.string().describe('A sentence for a person'),
});

const ACCESS_DESCRIPTIONS = {
  public: 'Needs no token.',
  staff: 'For staff, managers and the owner.',
  manager: 'For managers and the owner.',
  owner: 'For the owner.',
};

function toJsonSchema(
  schema: z.ZodType,
  io: 'input' | 'output',
): z.core.JSONSchema.BaseSchema {
  return omit({...z.toJSONSchema(schema, {io})}, ['$schema']);
}

function describeContent(
  schema: z.ZodType | undefined,
  io: 'input' | 'output',
  rawMediaType?: string,
) {
  if (rawMediaType) return {[rawMediaType]: {}};
  return schema && {'application/json': {schema: toJsonSchema(schema, io)}};
}

function describeParameters(
  location: 'path' | 'query' | 'header',
  objectSchema: z.ZodObject | undefined,
) {
  if (!objectSchema) return [];
  const {properties = {}, required = []} = toJsonSchema(objectSchema, 'input');
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function describeOperation(
  area: string,
  operationId: string,
  endpoint: Endpoint,
) {
  const headers =
    endpoint.idempotent &&
    z.object({'Idempotency-Key': actionKeySchema.optional()});
  const requestContent = describeContent(
    endpoint.body,
    'input',
    endpoint.bodyMediaType,
  );
  return {
    operationId,
    tags: [area],
    summary: endpoint.summary,
    description: ACCESS_DESCRIPTIONS[endpoint.access],
    security: endpoint.access === 'public' ? [] : [{session: []}],
    parameters: [
      ...describeParameters('path', endpoint.params),
      ...describeParameters('query', endpoint.query),
      ...describeParameters('header', headers),
    ],
    requestBody: requestContent && {required: true, content: requestContent},
    responses: {
      [endpoint.status ?? 200]: {
        description: 'Success',
        content: describeContent(
          endpoint.response,
          'output',
          endpoint.responseMediaType,
        ),
      },
      default: {$ref: '#/components/responses/Refusal'},
    },
  };
}

export function buildOpenApiDocument(publicUrl: string) {
  const paths: Record<string, object> = {};
  for (const [area, group] of Object.entries(endpoints)) {
    for (const [name, endpoint] of Object.entries<Endpoint>(group)) {
      const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
      paths[path] = {
        ...paths[path],
        [endpoint.method]: describeOperation(area, name, endpoint),
      };
    }
  }
  return {
    openapi: '3.1.0',
    info: {title: 'Stampwell', version},
    servers: [{url: `${publicUrl}/api`}],
    paths,
    components: {
      securitySchemes: {session: {type: 'http', scheme: 'bearer'}},
      responses: {
        Refusal: {
          description: 'A refusal',
          content: describeContent(refusalSchema, 'output'),
        },
      },
    },
  };
}

import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { errorResponseSchema } from '@luumo/contract/errors';
import type { FastifyInstance } from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

const schemaRegistry = z.registry<{ id: string }>().add(errorResponseSchema, { id: 'Error' });
const convertSchemas = createJsonSchemaTransform({ schemaRegistry });

const describeRoute: SwaggerTransform = (document) => {
  const { schema = {}, route } = document;
  const access = route.config?.access;
  const describedSchema = {
    ...schema,
    response: Object.assign({ default: errorResponseSchema }, schema.response),
    security: access === 'public' ? [] : [{ bearer: [] }],
    'x-access': access,
  };
  return convertSchemas({ ...document, schema: describedSchema });
};

export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Luumo API', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
  server.get('/openapi.json', { config: { access: 'public' } }, () => server.swagger());
}

import { OpenApiGeneratorV3, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { problemSchema } from './common/schemas.js';
import { API_MODULES } from './modules/index.js';

const problemResponse = {
  description: 'RFC 9457 problem details',
  content: { 'application/problem+json': { schema: problemSchema } },
};

export function createOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
  for (const operation of API_MODULES.flatMap(apiModule => apiModule.operations)) {
    registry.registerPath({
      ...operation,
      responses: { ...operation.responses, default: problemResponse },
    });
  }

  return new OpenApiGeneratorV3(registry.definitions).generateDocument({
    openapi: '3.0.3',
    info: { title: 'Quadra API', version: '0.1.0' },
    security: [{ bearerAuth: [] }],
  });
}

import {
  OpenApiGeneratorV3,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type { IRoute, Router } from 'express';
import type { OperationHandler } from '../src/common/openapi.js';
import { problemSchema } from '../src/common/schemas.js';

const problemResponse = {
  description: 'RFC 9457 problem details',
  content: { 'application/problem+json': { schema: problemSchema } },
};

function getOperation({ path, stack: [layer] }: IRoute): RouteConfig {
  if (!layer || !('operation' in layer.handle)) {
    throw new Error(`The first handler of route ${path} must be describeOperation`);
  }
  return {
    ...(layer.handle as OperationHandler).operation,
    method: layer.method as RouteConfig['method'],
    path: path.replace(/:(\w+)/g, '{$1}'),
  };
}

/** Sorts by path, so that the document does not depend on the order of `routers`. */
export function listOperations(routers: Router[]): RouteConfig[] {
  return routers
    .flatMap(router => router.stack)
    .flatMap(({ route }) => (route ? [getOperation(route)] : []))
    .sort((left, right) => left.path.localeCompare(right.path, 'en'));
}

export function createOpenApiDocument(routers: Router[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
  for (const operation of listOperations(routers)) {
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

import type { ResponseConfig, RouteConfig, ZodRequestBody } from '@asteasolutions/zod-to-openapi';
import type { RequestHandler } from 'express';
import type * as z from 'zod';

/** For an operation behind `allowAnonymous`. */
export const OPTIONAL_SECURITY: RouteConfig['security'] = [{}, { bearerAuth: [] }];

/** An OpenAPI operation without the method and the path, which its route supplies. */
type Operation = Omit<RouteConfig, 'method' | 'path'>;

export type OperationHandler = RequestHandler & { operation: Operation };

/** Returns a pass-through middleware from which the generator of openapi.json reads `operation`. */
export function describeOperation(operation: Operation): OperationHandler {
  const handler: RequestHandler = (_req, _res, next) => next();
  return Object.assign(handler, { operation });
}

export function describeJsonBody(schema: z.ZodType): ZodRequestBody {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse(description: string, schema: z.ZodType): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

export function describeFileResponse(description: string, mediaType: string): ResponseConfig {
  return {
    description,
    content: { [mediaType]: { schema: { type: 'string', format: 'binary' } } },
  };
}

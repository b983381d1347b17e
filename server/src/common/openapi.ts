import type { ResponseConfig, RouteConfig, ZodRequestBody } from '@asteasolutions/zod-to-openapi';
import type * as z from 'zod';

/** For an operation behind `allowAnonymous`. */
export const OPTIONAL_SECURITY: RouteConfig['security'] = [{}, { bearerAuth: [] }];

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

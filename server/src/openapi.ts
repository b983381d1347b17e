import { OpenApiGeneratorV3, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { problemSchema } from './common/schemas.js';
import { authOperations } from './modules/auth/auth.openapi.js';
import { invoiceOperations } from './modules/billing/invoices.openapi.js';
import { paymentOperations } from './modules/billing/payments.openapi.js';
import { homeOperations } from './modules/home/home.openapi.js';
import { systemOperations } from './modules/system/system.openapi.js';
import { userOperations } from './modules/users/users.openapi.js';

const operations = [
  ...authOperations,
  ...homeOperations,
  ...invoiceOperations,
  ...paymentOperations,
  ...systemOperations,
  ...userOperations,
];

const problemResponse = {
  description: 'RFC 9457 problem details',
  content: { 'application/problem+json': { schema: problemSchema } },
};

export function createOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
  for (const operation of operations) {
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

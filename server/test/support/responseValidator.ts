import { fileURLToPath } from 'node:url';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';

export const contractViolations = [];

/** Appends to `contractViolations` each response that does not match openapi.json. */
export const responseValidator = createOpenApiValidator({
  apiSpec: fileURLToPath(new URL('../../openapi.json', import.meta.url)),
  ignoreUndocumented: true,
  validateRequests: false,
  validateSecurity: false,
  fileUploader: false,
  validateResponses: {
    onError: (error, _body, req) =>
      contractViolations.push(`${req.method} ${req.originalUrl}: ${error.message}`),
  },
});

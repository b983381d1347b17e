import { Router } from 'express';
import { expect, it } from 'vitest';
import { createOpenApiDocument } from '../../dev/openapi.js';

it('rejects a route without an operation', () => {
  const router = Router().get('/undescribed', (_req, res) => res.end());

  expect(() => createOpenApiDocument([router])).toThrow('/undescribed');
});

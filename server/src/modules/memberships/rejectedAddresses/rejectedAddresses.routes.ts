import { Router } from 'express';
import { describeJsonResponse, describeOperation } from '../../../common/openapi.js';
import { createPageSchema } from '../../../common/pagination.js';
import type { Middleware } from '../../../middleware/index.js';
import {
  listRejectedAddressesQuerySchema,
  rejectedAddressSchema,
} from './rejectedAddresses.schemas.js';
import type { RejectedAddressService } from './rejectedAddresses.service.js';

export function createRejectedAddressesRouter(
  { requireUser }: Middleware,
  rejectedAddressService: RejectedAddressService,
): Router {
  const router = Router();

  router.get(
    '/rejected-addresses',
    describeOperation({
      operationId: 'listRejectedAddresses',
      request: { query: listRejectedAddressesQuerySchema },
      responses: {
        200: describeJsonResponse(
          "The section's addresses that the mail server rejects, in alphabetical order",
          createPageSchema(rejectedAddressSchema),
        ),
      },
    }),
    requireUser,
    async (req, res) => {
      const query = listRejectedAddressesQuerySchema.parse(req.query);
      res.json(await rejectedAddressService.listAddresses(res.locals.user, query));
    },
  );

  return router;
}

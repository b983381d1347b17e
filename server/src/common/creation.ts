import type { ResponseConfig } from '@asteasolutions/zod-to-openapi';
import type { Response } from 'express';
import type * as z from 'zod';
import { describeJsonResponse } from './openapi.js';

const REPLAY_HEADER = 'Idempotent-Replayed';

/** The result of a create with a `clientId`. */
export type Creation<Item> = {
  record: Item;
  /** True when an earlier request created `record`, and this request's values were not applied. */
  isReplay: boolean;
};

export function markReplay(res: Response, { isReplay }: Creation<unknown>): void {
  if (isReplay) {
    res.setHeader(REPLAY_HEADER, 'true');
  }
}

export function sendCreation(res: Response, creation: Creation<unknown>, status = 201): void {
  markReplay(res, creation);
  res.status(status).json(creation.record);
}

export function describeCreationResponse(description: string, schema: z.ZodType): ResponseConfig {
  return {
    ...describeJsonResponse(description, schema),
    headers: {
      [REPLAY_HEADER]: {
        description:
          'Present when an earlier request with this clientId created the record. The values of this request were not applied',
        schema: { type: 'string', enum: ['true'] },
      },
    },
  };
}

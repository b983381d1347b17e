import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { Router } from 'express';
import type { JobDefinition } from './common/jobs.js';
import type { RouterContext } from './routerContext.js';
import type { Services } from './services.js';

/** What a feature adds to the Express app, to the OpenAPI document and to the job worker. */
export type ApiModule = {
  routerFactories: ((context: RouterContext) => Router)[];
  operations: RouteConfig[];
  createJobs?: (services: Services) => JobDefinition[];
};

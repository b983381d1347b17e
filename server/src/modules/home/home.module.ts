import type { ApiModule } from '../../apiModule.js';
import { homeOperations } from './home.openapi.js';
import { createHomeRouter } from './home.routes.js';
import { HomeService, type FeatureServices } from './home.service.js';

export type HomeServices = { homeService: HomeService };

export function createHomeServices(services: FeatureServices): HomeServices {
  return { homeService: new HomeService(services) };
}

export const homeModule: ApiModule = {
  routerFactories: [createHomeRouter],
  operations: homeOperations,
};

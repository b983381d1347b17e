import type { Middleware } from '../../middleware/index.js';
import { createHomeRouter } from './home.routes.js';
import { HomeService, type FeatureServices } from './home.service.js';

export function createHomeModule(middleware: Middleware, services: FeatureServices) {
  const homeService = new HomeService(services);
  return { routers: [createHomeRouter(middleware, homeService)] };
}

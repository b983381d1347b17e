import type { Router } from 'express';
import type { JobDefinition } from '../common/jobs.js';
import type { Dependencies } from '../dependencies.js';
import { createMiddleware } from '../middleware/index.js';
import { createArticlesModule } from './articles/articles.module.js';
import { createAuthModule } from './auth/auth.module.js';
import { SessionService } from './auth/sessions.service.js';
import { createBankStatementsModule } from './bankStatements/bankStatements.module.js';
import { createBillingModule } from './billing/billing.module.js';
import { createChatsModule } from './chats/chats.module.js';
import { createContractsModule } from './contracts/contracts.module.js';
import { createDocumentsModule } from './documents/documents.module.js';
import { createEventsModule } from './events/events.module.js';
import { createFilesModule } from './files/files.module.js';
import { createHomeModule } from './home/home.module.js';
import { createImportsModule } from './imports/imports.module.js';
import { createLifecycleModule } from './lifecycle/lifecycle.module.js';
import { createListingsModule } from './listings/listings.module.js';
import { createMembershipsModule } from './memberships/memberships.module.js';
import { createNewsModule } from './news/news.module.js';
import { createNotificationsModule } from './notifications/notifications.module.js';
import { createOffersModule } from './offers/offers.module.js';
import { createRequestsModule } from './requests/requests.module.js';
import { createRoomsModule } from './rooms/rooms.module.js';
import { createSchedulesModule } from './schedules/schedules.module.js';
import { createSystemModule } from './system/system.module.js';
import { createUsersModule } from './users/users.module.js';

/** Builds the modules in layers. A module receives only the layers below it, so there is no cycle. */
export function createModules(dependencies: Dependencies) {
  const sessionService = new SessionService(dependencies);
  const middleware = createMiddleware(dependencies.pool, sessionService);

  const system = createSystemModule(dependencies, middleware);
  const files = createFilesModule(dependencies, middleware);
  const notifications = createNotificationsModule(dependencies, middleware);
  const users = createUsersModule(dependencies, middleware, notifications.services);
  const baseLayer = { ...files.services, ...notifications.services, ...users.services };

  const auth = createAuthModule(dependencies, middleware, baseLayer, sessionService);
  const memberships = createMembershipsModule(dependencies, middleware, baseLayer);
  const accessLayer = { ...baseLayer, ...auth.services, ...memberships.services };

  const articles = createArticlesModule(dependencies, middleware, baseLayer);
  const events = createEventsModule(dependencies, middleware, baseLayer);
  const billing = createBillingModule(dependencies, middleware, accessLayer);
  const chats = createChatsModule(dependencies, middleware, accessLayer);
  const contracts = createContractsModule(dependencies, middleware, accessLayer);
  const documents = createDocumentsModule(dependencies, middleware, accessLayer);
  const news = createNewsModule(dependencies, middleware, accessLayer);
  const requests = createRequestsModule(dependencies, middleware, accessLayer);
  const rooms = createRoomsModule(dependencies, middleware, accessLayer);
  const listings = createListingsModule(dependencies, middleware, {
    ...accessLayer,
    ...chats.services,
  });
  const offers = createOffersModule(dependencies, middleware, {
    ...accessLayer,
    ...billing.services,
  });
  const featureLayer = {
    ...accessLayer,
    ...billing.services,
    ...chats.services,
    ...contracts.services,
    ...documents.services,
    ...events.services,
    ...listings.services,
    ...news.services,
    ...offers.services,
    ...requests.services,
    ...rooms.services,
  };

  const home = createHomeModule(middleware, featureLayer);
  const imports = createImportsModule(dependencies, middleware, featureLayer);
  const bankStatements = createBankStatementsModule(dependencies, middleware, {
    ...featureLayer,
    ...imports.services,
  });
  const lifecycle = createLifecycleModule(dependencies, middleware, featureLayer);
  const schedules = createSchedulesModule(dependencies, middleware, featureLayer);

  // Express tries the routers in this order, so the most requested ones are first.
  const modules: { routers: Router[]; jobs?: JobDefinition[] }[] = [
    notifications,
    home,
    billing,
    system,
    chats,
    requests,
    news,
    articles,
    events,
    files,
    users,
    auth,
    memberships,
    contracts,
    schedules,
    rooms,
    offers,
    documents,
    listings,
    imports,
    bankStatements,
    lifecycle,
  ];
  return {
    services: {
      ...featureLayer,
      ...imports.services,
      ...bankStatements.services,
      ...lifecycle.services,
      ...schedules.services,
    },
    routers: modules.flatMap(({ routers }) => routers),
    jobs: modules.flatMap(({ jobs = [] }) => jobs),
  };
}

export type Services = ReturnType<typeof createModules>['services'];

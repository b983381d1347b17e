import type { ApiModule } from '../apiModule.js';
import { articlesModule } from './articles/articles.module.js';
import { authModule } from './auth/auth.module.js';
import { billingModule } from './billing/billing.module.js';
import { chatsModule } from './chats/chats.module.js';
import { contractsModule } from './contracts/contracts.module.js';
import { documentsModule } from './documents/documents.module.js';
import { eventsModule } from './events/events.module.js';
import { filesModule } from './files/files.module.js';
import { homeModule } from './home/home.module.js';
import { importsModule } from './imports/imports.module.js';
import { lifecycleModule } from './lifecycle/lifecycle.module.js';
import { listingsModule } from './listings/listings.module.js';
import { membershipsModule } from './memberships/memberships.module.js';
import { newsModule } from './news/news.module.js';
import { notificationsModule } from './notifications/notifications.module.js';
import { requestsModule } from './requests/requests.module.js';
import { roomsModule } from './rooms/rooms.module.js';
import { systemModule } from './system/system.module.js';
import { usersModule } from './users/users.module.js';

/** Modules that share a first path segment are tried in this order. */
export const API_MODULES: ApiModule[] = [
  billingModule,
  homeModule,
  notificationsModule,
  membershipsModule,
  importsModule,
  lifecycleModule,
  filesModule,
  requestsModule,
  chatsModule,
  newsModule,
  articlesModule,
  eventsModule,
  contractsModule,
  roomsModule,
  documentsModule,
  listingsModule,
  authModule,
  usersModule,
  systemModule,
];

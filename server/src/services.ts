import type { Dependencies } from './dependencies.js';
import { createArticleServices, type ArticleServices } from './modules/articles/articles.module.js';
import { createAuthServices, type AuthServices } from './modules/auth/auth.module.js';
import { createBillingServices, type BillingServices } from './modules/billing/billing.module.js';
import { createChatServices, type ChatServices } from './modules/chats/chats.module.js';
import {
  createContractServices,
  type ContractServices,
} from './modules/contracts/contracts.module.js';
import {
  createDocumentServices,
  type DocumentServices,
} from './modules/documents/documents.module.js';
import { createEventServices, type EventServices } from './modules/events/events.module.js';
import { createFileServices, type FileServices } from './modules/files/files.module.js';
import { createHomeServices, type HomeServices } from './modules/home/home.module.js';
import { createImportServices, type ImportServices } from './modules/imports/imports.module.js';
import {
  createLifecycleServices,
  type LifecycleServices,
} from './modules/lifecycle/lifecycle.module.js';
import { createListingServices, type ListingServices } from './modules/listings/listings.module.js';
import {
  createMembershipServices,
  type MembershipServices,
} from './modules/memberships/memberships.module.js';
import { createNewsServices, type NewsServices } from './modules/news/news.module.js';
import {
  createNotificationServices,
  type NotificationServices,
} from './modules/notifications/notifications.module.js';
import { createRequestServices, type RequestServices } from './modules/requests/requests.module.js';
import { createRoomServices, type RoomServices } from './modules/rooms/rooms.module.js';
import { createSystemServices, type SystemServices } from './modules/system/system.module.js';
import { createUserServices, type UserServices } from './modules/users/users.module.js';

export type Services = ArticleServices &
  AuthServices &
  BillingServices &
  ChatServices &
  ContractServices &
  DocumentServices &
  EventServices &
  FileServices &
  HomeServices &
  ImportServices &
  LifecycleServices &
  ListingServices &
  MembershipServices &
  NewsServices &
  NotificationServices &
  RequestServices &
  RoomServices &
  SystemServices &
  UserServices;

/** Builds the services in layers. A module receives only the layers below it, so there is no cycle. */
export function createServices(dependencies: Dependencies): Services {
  const notificationServices = createNotificationServices(dependencies);
  const baseLayer = {
    ...createSystemServices(dependencies),
    ...createUserServices(dependencies, notificationServices),
    ...notificationServices,
    ...createFileServices(dependencies),
  };
  const accessLayer = {
    ...baseLayer,
    ...createAuthServices(dependencies, baseLayer),
    ...createMembershipServices(dependencies, baseLayer),
  };
  const featureLayer = {
    ...accessLayer,
    ...createBillingServices(dependencies, accessLayer),
    ...createRequestServices(dependencies, accessLayer),
    ...createChatServices(dependencies, accessLayer),
    ...createNewsServices(dependencies, accessLayer),
    ...createArticleServices(dependencies, baseLayer),
    ...createEventServices(dependencies, baseLayer),
    ...createContractServices(dependencies, accessLayer),
    ...createRoomServices(dependencies, accessLayer),
    ...createDocumentServices(dependencies, accessLayer),
  };
  const listingLayer = { ...featureLayer, ...createListingServices(dependencies, featureLayer) };
  return {
    ...listingLayer,
    ...createHomeServices(featureLayer),
    ...createImportServices(dependencies, featureLayer),
    ...createLifecycleServices(dependencies, listingLayer),
  };
}

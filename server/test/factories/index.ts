import { createModules } from '../../src/modules/index.js';
import { createArticleFactories } from './articles.js';
import { createBankStatementFactories } from './bankStatements.js';
import { createChatFactories } from './chats.js';
import { createContractFactories } from './contracts.js';
import { createDocumentFactories } from './documents.js';
import { createEmailRejectionFactories } from './emailRejections.js';
import { createEventFactories } from './events.js';
import { createFileFactories } from './files.js';
import { createInvoiceFactories } from './invoices.js';
import { createListingFactories } from './listings.js';
import { createMembershipFactories } from './memberships.js';
import { createNewsFactories } from './news.js';
import { createNotificationFactories } from './notifications.js';
import { createOfferFactories } from './offers.js';
import { createRequestFactories } from './requests.js';
import { createRoomFactories } from './rooms.js';
import { createScheduleFactories } from './schedules.js';
import { createUserFactories } from './users.js';

/** Arguments and results are JSON, because the app's tests call these factories over HTTP. */
export function createFactories(dependencies) {
  const { services } = createModules(dependencies);
  return {
    ...createUserFactories(dependencies),
    ...createInvoiceFactories(dependencies, services),
    ...createBankStatementFactories(dependencies, services),
    ...createNotificationFactories(dependencies, services),
    ...createMembershipFactories(dependencies),
    ...createFileFactories(dependencies),
    ...createRequestFactories(dependencies, services),
    ...createChatFactories(dependencies, services),
    ...createNewsFactories(dependencies, services),
    ...createArticleFactories(dependencies),
    ...createEmailRejectionFactories(dependencies),
    ...createEventFactories(dependencies),
    ...createContractFactories(dependencies),
    ...createScheduleFactories(dependencies, services),
    ...createRoomFactories(dependencies),
    ...createOfferFactories(dependencies, services),
    ...createDocumentFactories(dependencies),
    ...createListingFactories(dependencies),
  };
}

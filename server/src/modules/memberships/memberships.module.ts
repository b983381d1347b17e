import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { AccountArchiveService } from './billingAccounts/accountArchive.service.js';
import { createBillingAccountsRouter } from './billingAccounts/billingAccounts.routes.js';
import { BillingAccountService } from './billingAccounts/billingAccounts.service.js';
import { createClassesRouter } from './classes/classes.routes.js';
import { ClassService } from './classes/classes.service.js';
import { createInvitationsRouter } from './invitations/invitations.routes.js';
import { InvitationService } from './invitations/invitations.service.js';
import { MembershipLinkService } from './members/membershipLink.service.js';
import { createMembershipsRouter } from './members/memberships.routes.js';
import { MembershipService } from './members/memberships.service.js';
import { MembershipStatusService } from './members/membershipStatus.service.js';
import { MembershipNotifier } from './membershipNotifier.js';
import { ClassPromotionService } from './promotions/promotions.service.js';
import { createRejectedAddressesRouter } from './rejectedAddresses/rejectedAddresses.routes.js';
import { RejectedAddressService } from './rejectedAddresses/rejectedAddresses.service.js';
import { createUnjoinedAccountsRouter } from './unjoined/unjoined.routes.js';
import { UnjoinedAccountService } from './unjoined/unjoined.service.js';

export function createMembershipsModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: NotificationServices & UserServices,
) {
  const notifier = new MembershipNotifier(dependencies, services);
  const invitationService = new InvitationService(dependencies, services.emailService, notifier);
  const billingAccountService = new BillingAccountService(
    dependencies,
    invitationService,
    notifier,
  );
  const accountArchiveService = new AccountArchiveService(dependencies, notifier);
  const classPromotionService = new ClassPromotionService(
    dependencies,
    accountArchiveService,
    notifier,
  );
  const unjoinedAccountService = new UnjoinedAccountService(
    dependencies,
    invitationService,
    notifier,
  );
  const classService = new ClassService(dependencies, notifier);
  const membershipLinkService = new MembershipLinkService(
    dependencies,
    services.userService,
    notifier,
  );
  const membershipService = new MembershipService(dependencies);
  const membershipStatusService = new MembershipStatusService(dependencies, notifier);
  return {
    services: {
      accountArchiveService,
      billingAccountService,
      classPromotionService,
      classService,
      invitationService,
      membershipService,
      membershipStatusService,
    },
    routers: [
      createMembershipsRouter(
        middleware,
        membershipLinkService,
        membershipService,
        membershipStatusService,
      ),
      createInvitationsRouter(middleware, invitationService),
      createRejectedAddressesRouter(middleware, new RejectedAddressService(dependencies)),
      createUnjoinedAccountsRouter(middleware, unjoinedAccountService),
      createBillingAccountsRouter(middleware, billingAccountService),
      createClassesRouter(middleware, classService),
    ],
  };
}

export type MembershipServices = ReturnType<typeof createMembershipsModule>['services'];

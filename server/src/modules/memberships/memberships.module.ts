import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { billingAccountOperations } from './billingAccounts.openapi.js';
import { createBillingAccountsRouter } from './billingAccounts.routes.js';
import { BillingAccountService } from './billingAccounts.service.js';
import { classOperations } from './classes.openapi.js';
import { createClassesRouter } from './classes.routes.js';
import { ClassService } from './classes.service.js';
import { invitationOperations } from './invitations.openapi.js';
import { createInvitationsRouter } from './invitations.routes.js';
import { InvitationService } from './invitations.service.js';
import { MembershipLinkService } from './membershipLink.service.js';
import { MembershipNotifier } from './membershipNotifier.js';
import { membershipOperations } from './memberships.openapi.js';
import { createMembershipsRouter } from './memberships.routes.js';
import { MembershipService } from './memberships.service.js';
import { MembershipStatusService } from './membershipStatus.service.js';

export type MembershipServices = {
  billingAccountService: BillingAccountService;
  classService: ClassService;
  invitationService: InvitationService;
  membershipLinkService: MembershipLinkService;
  membershipService: MembershipService;
  membershipStatusService: MembershipStatusService;
};

export function createMembershipServices(
  dependencies: Dependencies,
  services: NotificationServices & UserServices,
): MembershipServices {
  const notifier = new MembershipNotifier(dependencies, services);
  const invitationService = new InvitationService(dependencies, services.emailService, notifier);
  return {
    billingAccountService: new BillingAccountService(dependencies, invitationService, notifier),
    classService: new ClassService(dependencies, notifier),
    invitationService,
    membershipLinkService: new MembershipLinkService(dependencies, services.userService, notifier),
    membershipService: new MembershipService(dependencies),
    membershipStatusService: new MembershipStatusService(dependencies, notifier),
  };
}

export const membershipsModule: ApiModule = {
  routerFactories: [
    createMembershipsRouter,
    createInvitationsRouter,
    createBillingAccountsRouter,
    createClassesRouter,
  ],
  operations: [
    ...membershipOperations,
    ...invitationOperations,
    ...billingAccountOperations,
    ...classOperations,
  ],
};

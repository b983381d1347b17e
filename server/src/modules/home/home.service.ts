import type { AuthenticatedUser } from '../../common/access.js';
import type { InvoiceService } from '../billing/invoices.service.js';
import type { NotificationService } from '../notifications/notifications.service.js';
import type { UserService } from '../users/users.service.js';
import type { Home } from './home.schemas.js';

export class HomeService {
  constructor(
    private readonly userService: UserService,
    private readonly invoiceService: InvoiceService,
    private readonly notificationService: NotificationService,
  ) {}

  async getHome(caller: AuthenticatedUser): Promise<Home> {
    const [user, invoiceTotals, unreadCounts] = await Promise.all([
      this.userService.getUser(caller.id),
      this.invoiceService.getTotals(caller, {}),
      this.notificationService.countUnread(caller.id),
    ]);
    return { user, invoiceTotals, unreadCounts };
  }
}

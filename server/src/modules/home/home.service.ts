import type { AuthenticatedUser } from '../../common/access.js';
import type { InvoiceService } from '../billing/invoices.service.js';
import type { UserService } from '../users/users.service.js';
import type { Home } from './home.schemas.js';

export class HomeService {
  constructor(
    private readonly userService: UserService,
    private readonly invoiceService: InvoiceService,
  ) {}

  async getHome(caller: AuthenticatedUser): Promise<Home> {
    const [user, invoiceTotals] = await Promise.all([
      this.userService.getUser(caller.id),
      this.invoiceService.getTotals(caller, {}),
    ]);
    return { user, invoiceTotals };
  }
}

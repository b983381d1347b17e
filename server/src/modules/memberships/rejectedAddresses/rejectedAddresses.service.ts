import { assertStaff, type AuthenticatedUser } from '../../../common/access.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import type { Dependencies } from '../../../dependencies.js';
import { getGrantableRoles } from '../members/memberships.access.js';
import { listRejectedAddressPage } from './rejectedAddresses.repository.js';
import {
  addressCursorSchema,
  type ListRejectedAddressesQuery,
  type RejectedAddress,
} from './rejectedAddresses.schemas.js';

export class RejectedAddressService {
  constructor(private readonly dependencies: Dependencies) {}

  async listAddresses(
    user: AuthenticatedUser,
    query: ListRejectedAddressesQuery,
  ): Promise<Page<RejectedAddress>> {
    const { db, clock } = this.dependencies;
    assertStaff(user, query.section);
    const rows = await listRejectedAddressPage(db, {
      ...query,
      roles: getGrantableRoles(user, query.section),
      now: clock.now(),
      cursor: decodeCursor(query.cursor, addressCursorSchema),
      limit: query.limit + 1,
    });
    const addresses = rows.map(row => ({ ...row, rejectedAt: row.rejectedAt.toISOString() }));
    return createPage(addresses, query.limit, ({ email }) => ({ email }));
  }
}

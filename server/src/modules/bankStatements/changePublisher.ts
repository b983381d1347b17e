import type { BillingSection } from '../../common/schemas.js';
import type { Transaction } from '../../database/connection.js';
import type { PushService } from '../notifications/push.service.js';

/** Suggestions depend on open invoices, and a reversal reopens a transfer, so they share a topic. */
export function publishTransferChange(
  pushService: PushService,
  transaction: Transaction,
  section: BillingSection,
): Promise<void> {
  return pushService.broadcastChange(transaction, {
    audience: `managers:${section}`,
    topic: 'invoices',
  });
}

import type { AuthenticatedUser } from '../../../common/access.js';
import type { Creation } from '../../../common/creation.js';
import { getToday } from '../../../common/dates.js';
import { ValidationError } from '../../../common/errors.js';
import type { Dependencies } from '../../../dependencies.js';
import type { InvoiceNotifier } from '../invoices/invoiceNotifier.js';
import { assertInvoiceManaged, assertInvoiceOpen } from '../invoices/invoices.access.js';
import { lockInvoices, type InvoiceRow } from '../invoices/invoices.repository.js';
import { applyExtension, findExtensionByClientId } from './extensions.repository.js';
import type { DueDateExtension, ExtendDueDateBody } from './extensions.schemas.js';

/** `dueDate` can be before the current due date, so that a mistaken extension can be shortened. */
function assertValidDueDate(dueDate: string, invoice: InvoiceRow, today: string): void {
  const issuedDueDate = invoice.originalDueDate ?? invoice.dueDate;
  const minDate = issuedDueDate > today ? issuedDueDate : today;
  if (dueDate < minDate) {
    throw new ValidationError({
      dueDate: { code: 'due_date_too_early', message: `Date ${dueDate} is before ${minDate}` },
    });
  }
  if (dueDate === invoice.dueDate) {
    throw new ValidationError({
      dueDate: {
        code: 'due_date_unchanged',
        message: `Invoice ${invoice.id} is already due on ${dueDate}`,
      },
    });
  }
}

export class DueDateExtensionService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly notifier: InvoiceNotifier,
  ) {}

  extendDueDate(
    user: AuthenticatedUser,
    invoiceId: string,
    { clientId, dueDate, note }: ExtendDueDateBody,
  ): Promise<Creation<DueDateExtension>> {
    const { db, clock } = this.dependencies;
    return db.transaction().execute(async transaction => {
      const [invoice] = await lockInvoices(transaction, [invoiceId]);
      assertInvoiceManaged(user, invoiceId, invoice);
      const requestKey = { invoiceId, createdBy: user.id, clientId };
      const earlierExtension = await findExtensionByClientId(transaction, requestKey);
      if (earlierExtension) {
        return { record: earlierExtension, isReplay: true };
      }

      const today = getToday(this.dependencies);
      assertInvoiceOpen(invoice);
      assertValidDueDate(dueDate, invoice, today);
      const extension = await applyExtension(transaction, {
        ...requestKey,
        previousDueDate: invoice.dueDate,
        dueDate,
        note,
        extendedOn: today,
        createdAt: clock.now(),
      });
      await this.notifier.notifyMembers(transaction, 'extended', [invoiceId], note);
      return { record: extension, isReplay: false };
    });
  }
}

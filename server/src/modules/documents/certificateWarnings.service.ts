import { DAY_MS, formatDate, formatLocalTime, getLocalDate } from '../../common/dates.js';
import type { Dependencies } from '../../dependencies.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { NotificationDraft } from '../notifications/notifications.schemas.js';
import type { UserServices } from '../users/users.module.js';
import { insertCertificateWarning } from './certificateWarnings.repository.js';
import { DOCUMENT_LIMITS } from './documents.limits.js';

/** Admins get one warning at each of these numbers of days before the expiry. Ascending. */
const LEAD_DAY_COUNTS = [0, 1, 7, DOCUMENT_LIMITS.signingCertificateWarningDays];

function composeWarning(
  expiresAt: Date,
  hasExpired: boolean,
  timeZone: string,
): Omit<NotificationDraft, 'userId' | 'refId'> {
  const time = `${formatDate(getLocalDate(expiresAt, timeZone))} at ${formatLocalTime(expiresAt, timeZone)}`;
  const subject = `The signing certificate ${hasExpired ? 'expired' : 'expires'} on ${time}`;
  const paragraphs = [
    `${subject}. Without a valid one, documents cannot be sent or signed. The rest of Quadra keeps working.`,
    'To renew it, replace the files that SIGNING_KEY_FILE and SIGNING_CERTIFICATE_FILE name, and restart the server. Keep the old certificate to verify earlier signatures.',
  ];
  return {
    kind: hasExpired ? 'certificate_expired' : 'certificate_expiring',
    category: 'documents',
    topic: 'documents',
    section: 'expert',
    subject,
    email: { subject, text: paragraphs.join('\n\n') },
  };
}

export class CertificateWarningService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: NotificationServices & UserServices,
  ) {}

  /** Sends the warning that is due, once across runs and server processes. */
  async warnOfExpiry(): Promise<void> {
    const { db, clock, config, documentSigner, logger } = this.dependencies;
    const { notificationService, pushService, userService } = this.services;
    if (!documentSigner) {
      return;
    }
    const { expiresAt } = documentSigner;
    const remainingMs = expiresAt.getTime() - clock.now().getTime();
    const leadDayCount = LEAD_DAY_COUNTS.find(dayCount => remainingMs <= dayCount * DAY_MS);
    if (leadDayCount === undefined) {
      return;
    }

    logger.warn({ expiresAt }, 'SIGNING_CERTIFICATE_FILE must be renewed');
    const warning = composeWarning(expiresAt, leadDayCount === 0, config.TIME_ZONE);
    await db.transaction().execute(async transaction => {
      const refId = await insertCertificateWarning(transaction, { expiresAt, leadDayCount });
      if (!refId) {
        return;
      }
      const adminIds = await userService.listAdminIds(transaction);
      await notificationService.createNotifications(
        transaction,
        adminIds.map(userId => ({ ...warning, userId, refId })),
      );
      await pushService.broadcastChange(transaction, {
        audience: 'section:expert',
        topic: 'documents',
      });
    });
  }
}

import { randomUUID } from 'node:crypto';

export function createDraft(overrides) {
  return {
    kind: 'invoice_issued',
    category: 'billing',
    topic: 'invoices',
    section: 'school',
    refId: randomUUID(),
    subject: 'Spring term · Mia Novak',
    ...overrides,
  };
}

export function createNotificationFactories(dependencies, services) {
  const { notificationService } = services;

  function createNotifications({ drafts }) {
    return dependencies.db
      .transaction()
      .execute(transaction =>
        notificationService.createNotifications(transaction, drafts.map(createDraft)),
      );
  }

  function createNotification(overrides) {
    return createNotifications({ drafts: [overrides] });
  }

  /** Creates "Lesson 1" to "Lesson {count}" in one transaction. */
  function createNotificationSeries({ count, ...overrides }) {
    const drafts = Array.from({ length: count }, (_, index) => ({
      subject: `Lesson ${index + 1}`,
      ...overrides,
    }));
    return createNotifications({ drafts });
  }

  return { createNotification, createNotifications, createNotificationSeries };
}

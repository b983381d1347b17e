import { randomUUID } from 'node:crypto';
import { loadCaller } from '../../dev/callers.js';
import { addDays, getToday } from '../../src/common/dates.js';
import { createUserFactories } from './users.js';

export function createOfferFactories(dependencies, services) {
  const { db } = dependencies;
  const { offerPublishingService, offerResponseService, offerService } = services;
  const { createBillingAccount, createClass, createManager, createParent } =
    createUserFactories(dependencies);

  /** The parent of a new student in the class. */
  async function createClassParent({ classId, childName = 'Leo Novak', ...overrides }) {
    const account = await createBillingAccount({ classId, name: childName });
    return createParent({ ...overrides, billingAccountId: account.id });
  }

  /** An offer of 18.00 for a new class, whose only student is Leo Novak. */
  async function createOffer(overrides = {}) {
    const manager = await createManager();
    const classId = (await createClass()).id;
    const parent = await createClassParent({ classId });
    const { record: offer } = await offerPublishingService.createOffer(
      await loadCaller(db, manager.id),
      {
        clientId: randomUUID(),
        title: 'Science museum',
        description: 'Please bring a packed lunch.',
        price: '18.00',
        deadline: addDays(getToday(dependencies), 14),
        capacity: null,
        classIds: [classId],
        ...overrides,
      },
    );
    return { manager, classId, parent, offer };
  }

  /** Signs up the student of `parent`, and returns the invoice's id. */
  async function acceptOffer({ offerId, parent }) {
    const caller = await loadCaller(db, parent.id);
    await offerResponseService.acceptOffer(caller, offerId, {
      billingAccountId: parent.billingAccountId,
    });
    const { ownStudents } = await offerService.getOffer(caller, offerId);
    return {
      id: ownStudents.find(student => student.billingAccountId === parent.billingAccountId)
        .invoiceId,
    };
  }

  return { createClassParent, createOffer, acceptOffer };
}

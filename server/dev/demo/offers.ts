import { addDays, addMilliseconds, DAY_MS, formatDate, getToday } from '../../src/common/dates.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createModules } from '../../src/modules/index.js';
import type { OfferFields } from '../../src/modules/offers/offers.schemas.js';
import { BillingFixtures } from '../billingFixtures.js';
import { loadCaller } from '../callers.js';
import { FakeClock } from '../fakeClock.js';
import { DEMO_CLASSES } from './accounts.js';
import { createDemoId } from './ids.js';
import { DEMO_USERS } from './users.js';

type DemoOffer = Pick<OfferFields, 'title' | 'description' | 'price' | 'capacity'> & {
  className: keyof typeof DEMO_CLASSES;
  deadlineInDays: number;
  /** By the student's externalId. */
  responses: Record<string, 'paid' | 'unpaid' | 'declined'>;
  cancellationReason?: string;
};

// The offers are old enough for their notifications to count as read.
const PUBLICATION_AGE_MS = 16 * DAY_MS;

function listDemoOffers(today: string): DemoOffer[] {
  return [
    {
      title: 'Science museum',
      description: `Class 2A visits the science museum on ${formatDate(addDays(today, 28))}. The coach leaves at 8:45 and is back by 14:30. Please bring a packed lunch.`,
      price: '18.00',
      capacity: 12,
      className: '2A',
      deadlineInDays: 14,
      responses: {
        'S-2001': 'paid',
        'S-2002': 'unpaid',
        'S-2005': 'declined',
        'S-2006': 'paid',
        'S-2007': 'paid',
        'S-2008': 'unpaid',
        'S-2009': 'paid',
        'S-2012': 'declined',
      },
    },
    {
      title: 'Ice skating',
      description: 'An afternoon at the open-air rink. The price includes skates and a helmet.',
      price: '9.50',
      capacity: null,
      className: '7C',
      deadlineInDays: 3,
      responses: { 'S-2028': 'unpaid', 'S-2029': 'unpaid', 'S-2032': 'declined' },
      cancellationReason: 'The rink is closed for repairs.',
    },
  ];
}

async function seedResponses(
  dependencies: Dependencies,
  offerId: string,
  responses: DemoOffer['responses'],
): Promise<void> {
  const { db } = dependencies;
  const { offerResponseService, offerService } = createModules(dependencies).services;
  const fixtures = new BillingFixtures(dependencies);

  for (const [externalId, response] of Object.entries(responses)) {
    const billingAccountId = createDemoId(externalId);
    const { userId } = await db
      .selectFrom('memberships')
      .select('userId')
      .where('billingAccountId', '=', billingAccountId)
      .where('isPayer', '=', true)
      .executeTakeFirstOrThrow();
    const parent = await loadCaller(db, userId);
    if (response === 'declined') {
      await offerResponseService.declineOffer(parent, offerId, { billingAccountId });
    } else {
      await offerResponseService.acceptOffer(parent, offerId, { billingAccountId });
    }
    const [student] = (await offerService.getOffer(parent, offerId)).ownStudents;
    if (response === 'paid' && student?.invoiceId) {
      await fixtures.payInvoice(userId, student.invoiceId, 'succeeded');
    }
  }
}

export async function seedOffers(dependencies: Dependencies): Promise<void> {
  const today = getToday(dependencies);
  const manager = await loadCaller(dependencies.db, DEMO_USERS.manager.id);
  const clock = new FakeClock();
  clock.setTime(addMilliseconds(dependencies.clock.now(), -PUBLICATION_AGE_MS));
  const { offerPublishingService } = createModules({ ...dependencies, clock }).services;
  const { offerResponseService } = createModules(dependencies).services;

  for (const demoOffer of listDemoOffers(today)) {
    const {
      className,
      deadlineInDays,
      responses,
      cancellationReason: reason,
      ...fields
    } = demoOffer;
    const { record: offer } = await offerPublishingService.createOffer(manager, {
      ...fields,
      clientId: fields.title,
      classIds: [DEMO_CLASSES[className].id],
      deadline: addDays(today, deadlineInDays),
    });
    await seedResponses(dependencies, offer.id, responses);
    if (reason) {
      await offerResponseService.cancelOffer(manager, offer.id, { reason, isRefundDue: true });
    }
  }
}

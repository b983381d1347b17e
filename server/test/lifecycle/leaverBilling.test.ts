import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { importEntries } from '../support/bankStatements.js';
import { archiveAccount } from '../support/memberships.js';
import { fetchOffer, postOfferAction } from '../support/offers.js';
import { getInvoiceStatus } from '../support/payments.js';
import { createClassSchedule, listAmounts, runBillingOn, setDate } from '../support/schedules.js';
import { factories, requestAs } from '../support/testServer.js';

const manager = await factories.createManager();

function promoteClass(classId, targetName) {
  return requestAs(manager)
    .post('/class-promotions')
    .send({ clientId: randomUUID(), moves: [{ classId, targetName }] })
    .expect(201);
}

describe('moving a class up', () => {
  it('lets its families accept the open offer that they were sent', async () => {
    const { classId, parent, offer } = await factories.createOffer();
    await promoteClass(classId, (await factories.createClass()).name);

    const response = await postOfferAction(parent, offer, 'accept');

    expect(response.status).toBe(200);
  });

  it('merges the classes of an offer that has both its source and its target', async () => {
    const [source, target] = [await factories.createClass(), await factories.createClass()];
    await factories.createBillingAccount({ classId: source.id });
    const { offer } = await factories.createOffer({ classIds: [source.id, target.id] });

    await promoteClass(source.id, target.name);

    expect(await fetchOffer(manager, offer)).toMatchObject({
      classes: [{ id: target.id }],
      version: offer.version + 1,
    });
  });

  it('does not change the classes of a closed offer', async () => {
    const { classId, offer } = await factories.createOffer({ deadline: '2027-01-08' });
    setDate('2027-01-09');

    await promoteClass(classId, (await factories.createClass()).name);

    expect((await fetchOffer(manager, offer)).classes).toMatchObject([{ id: classId }]);
  });

  it("removes a leaving class from its open offer, so that the next year's students do not get it", async () => {
    const { classId, offer } = await factories.createOffer();

    await promoteClass(classId, null);

    expect((await fetchOffer(manager, offer)).classes).toEqual([]);
  });

  it("stops a leaving class's repeating invoices", async () => {
    const { classId, student } = await createClassSchedule();
    await promoteClass(classId, null);

    await runBillingOn('2027-01-22');

    expect(await listAmounts(student.id)).toEqual([]);
  });
});

it("records a bank statement's transfer for the invoice of an archived account", async () => {
  const { parent, invoice } = await factories.createParentWithInvoice();
  await archiveAccount(parent);

  await importEntries(manager, [{ invoice }]);

  expect(await getInvoiceStatus(parent, invoice)).toBe('paid');
});

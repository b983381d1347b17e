import { expect, it } from 'vitest';
import { startSmtpApp } from '../support/smtpApp.js';
import { factories, requestAs } from '../support/testServer.js';

const TITLE = 'Bcc: other@example.org <b>Advice</b>';

async function createScenario() {
  return {
    ...(await startSmtpApp()),
    ...(await factories.createExpertWithListing({ title: TITLE })),
    manager: await factories.createManager({ section: 'expert' }),
  };
}

it('emails a report to a manager, with the title only in the body', async () => {
  const { listing, manager, listReceivedEmails } = await createScenario();

  await requestAs(await factories.createUser()).post(`/listings/${listing.id}/report`);

  expect(await listReceivedEmails(manager.email)).toMatchObject([
    {
      subject: 'A listing was reported',
      text: expect.stringContaining(TITLE),
      headerText: expect.not.stringContaining('other@'),
    },
  ]);
});

it("emails a takedown's reason to the expert", async () => {
  const { expert, listing, manager, listReceivedEmails } = await createScenario();

  await requestAs(manager).post(`/listings/${listing.id}/take-down`).send({ reason: 'An advert' });

  expect(await listReceivedEmails(expert.email)).toMatchObject([
    { subject: 'Your listing was taken down', text: expect.stringContaining('Reason: An advert') },
  ]);
});

it('does not email an expert who has turned off Memberships', async () => {
  const { expert, listing, manager, listReceivedEmails } = await createScenario();
  await requestAs(expert)
    .patch('/notification-preferences/memberships')
    .send({ isEmailEnabled: false })
    .expect(200);

  await requestAs(manager).post(`/listings/${listing.id}/take-down`).expect(204);

  expect(await listReceivedEmails(expert.email)).toEqual([]);
});

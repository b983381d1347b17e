import { describe, expect, it } from 'vitest';
import { factories, requestAs } from '../support/testServer.js';

async function getStatusAsStaff(path) {
  const staff = await factories.createStaff({ section: 'city' });
  return (await requestAs(staff).get(path)).status;
}

describe('DELETE /me as a guest', () => {
  it('revokes the token', async () => {
    const guest = await factories.createGuest();

    await requestAs(guest).delete('/me').expect(204);

    expect((await requestAs(guest).get('/notifications')).status).toBe(401);
  });

  it('erases an open report', async () => {
    const guest = await factories.createGuest();
    const { request } = await factories.createRequest({ author: guest, type: 'city_problem' });

    await requestAs(guest).delete('/me').expect(204);

    expect(await getStatusAsStaff(`/requests/${request.id}`)).toBe(404);
  });

  it('erases the support thread', async () => {
    const guest = await factories.createGuest();
    const thread = await factories.createThread({ userId: guest.id, kind: 'support' });
    await factories.createMessage({ threadId: thread.id, senderId: guest.id });

    await requestAs(guest).delete('/me').expect(204);

    expect(await getStatusAsStaff(`/threads/${thread.id}`)).toBe(404);
  });

  it("keeps another guest's report", async () => {
    const author = await factories.createGuest();
    const { request } = await factories.createRequest({ author, type: 'city_problem' });

    await requestAs(await factories.createGuest())
      .delete('/me')
      .expect(204);

    expect(await getStatusAsStaff(`/requests/${request.id}`)).toBe(200);
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { revokeMembership } from '../support/memberships.js';
import { capturePushMessage } from '../support/push.js';
import { cancelBooking, postBooking } from '../support/rooms.js';
import { factories, requestAs } from '../support/testServer.js';

async function prepareRoom() {
  const manager = await factories.createManager({ section: 'office' });
  const fields = {
    clientId: randomUUID(),
    name: randomUUID(),
    capacity: 8,
    openFrom: '09:00',
    openTo: '17:00',
  };
  return {
    postRoom: changes =>
      requestAs(manager)
        .post('/rooms')
        .send({ ...fields, ...changes }),
    putRoom: (room, changes) =>
      requestAs(manager)
        .put(`/rooms/${room.id}`)
        .send({ ...room, ...changes }),
  };
}

describe('a room', () => {
  it('accepts one of concurrent updates that have the same version', async () => {
    const { postRoom, putRoom } = await prepareRoom();
    const { body: room } = await postRoom({});

    const responses = await runConcurrently(4, () => putRoom(room, { version: 1 }));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 3 });
  });

  it('is created once by concurrent retries', async () => {
    const { postRoom } = await prepareRoom();

    const responses = await runConcurrently(4, () => postRoom({}).expect(201));

    expect(new Set(responses.map(response => response.body.id)).size).toBe(1);
  });

  it('is returned as a replay for a repeated create after an edit', async () => {
    const { postRoom, putRoom } = await prepareRoom();
    await putRoom((await postRoom({})).body, { capacity: 20 });

    const response = await postRoom({ capacity: 10 });

    expect(response.headers['idempotent-replayed']).toBe('true');
    expect(response.body.capacity).toBe(20);
  });
});

describe('a booking', () => {
  it('is returned as a replay when its clientId is repeated with another time', async () => {
    const tenant = await factories.createOfficeTenant();
    const room = await factories.createRoom();
    const clientId = randomUUID();
    const { body: original } = await postBooking(tenant, room, '10:00', '11:00', { clientId });

    const response = await postBooking(tenant, room, '13:00', '14:00', { clientId });

    expect(response.headers['idempotent-replayed']).toBe('true');
    expect(response.body).toEqual(original);
  });

  it('is published to staff', async () => {
    const tenant = await factories.createOfficeTenant();
    const room = await factories.createRoom();
    const staff = await factories.createMember({ section: 'office', role: 'staff' });

    const message = await capturePushMessage(staff, () =>
      postBooking(tenant, room, '10:00', '11:00'),
    );

    expect(message.topics).toEqual(['rooms']);
  });

  it.each([
    ['a cancellation', (tenant, booking) => cancelBooking(tenant, booking)],
    ['a revocation', tenant => revokeMembership(tenant)],
    ['an account deletion', tenant => requestAs(tenant).delete('/me')],
  ])('that %s frees is published to other tenants', async (_cause, freeSlot) => {
    const tenant = await factories.createOfficeTenant();
    const booking = await factories.createBooking({ tenant });
    const otherTenant = await factories.createOfficeTenant();

    const message = await capturePushMessage(otherTenant, () => freeSlot(tenant, booking));

    expect(message.topics).toContain('rooms');
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { capturePushMessage } from '../support/push.js';
import { factories, requestAs } from '../support/testServer.js';

const TEXT = { title: 'Night buses', body: 'They run every hour.' };

describe.each([
  ['/news', { ...TEXT, section: 'city', kind: 'news' }],
  ['/articles', { ...TEXT, topic: 'Transport' }],
])('%s', (path, fields) => {
  async function createRecord() {
    const client = requestAs(await factories.createMember({ section: 'city', role: 'staff' }));
    const body = { ...fields, clientId: randomUUID() };
    const response = await client.post(path).send(body).expect(201);
    return { client, body, response, recordPath: `${path}/${response.body.id}` };
  }

  it('does not mark a first create as a replay', async () => {
    const { response } = await createRecord();

    expect(response.headers).not.toHaveProperty('idempotent-replayed');
  });

  it('marks a repeated clientId as a replay', async () => {
    const { client, body } = await createRecord();

    const response = await client.post(path).send({ ...body, title: 'Night trams' });

    expect(response.headers['idempotent-replayed']).toBe('true');
    expect(response.body).toMatchObject({ title: TEXT.title, version: 1 });
  });

  it('returns 409 for an old version', async () => {
    const { client, recordPath } = await createRecord();
    await client
      .put(recordPath)
      .send({ ...fields, title: 'Night trams' })
      .expect(200);

    const response = await client.put(recordPath).send({ ...fields, version: 1 });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('version_conflict');
  });

  it('accepts one of two concurrent saves of a version', async () => {
    const { client, recordPath } = await createRecord();

    const responses = await Promise.all(
      ['Trams', 'Ferries'].map(title =>
        client.put(recordPath).send({ ...fields, title, version: 1 }),
      ),
    );

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  it("sends a removal to a guest's open screens", async () => {
    const { client, recordPath } = await createRecord();

    const message = await capturePushMessage(await factories.createGuest(), () =>
      client.delete(recordPath),
    );

    expect(message.topics).toEqual([path.slice(1)]);
  });
});

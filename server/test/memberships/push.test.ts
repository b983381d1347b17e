import { describe, expect, it } from 'vitest';
import { importFile } from '../support/imports.js';
import { changeMembership } from '../support/memberships.js';
import { capturePushMessage } from '../support/push.js';
import { factories, requestAs } from '../support/testServer.js';

it.each([
  ['approve', 'createPendingMember'],
  ['revoke', 'createParent'],
])('makes the member refetch invoices on %s', async (action, factoryName) => {
  const manager = await factories.createManager();
  const parent = await factories[factoryName]();

  const message = await capturePushMessage(parent, () => changeMembership(manager, action, parent));

  expect(message.topics).toContain('invoices');
});

it.each(['mentor', 'newMentor', 'parent'])(
  'makes the %s refetch threads when the class gets another mentor',
  async role => {
    const client = requestAs(await factories.createManager());
    const { schoolClass, mentor, parent } = await factories.createClassThread();
    const users = { mentor, parent, newMentor: await factories.createMember() };
    const fields = { name: schoolClass.name, mentorId: users.newMentor.id };

    const message = await capturePushMessage(users[role], () =>
      client.put(`/classes/${schoolClass.id}`).send(fields),
    );

    expect(message.topics).toEqual(['threads']);
  },
);

it('makes the mentor of a new class refetch threads', async () => {
  const client = requestAs(await factories.createManager());
  const mentor = await factories.createMember();

  const message = await capturePushMessage(mentor, () =>
    client.post('/classes').send({ name: '1A', mentorId: mentor.id }),
  );

  expect(message.topics).toEqual(['threads']);
});

it('makes the mentor of a deleted class refetch threads', async () => {
  const client = requestAs(await factories.createManager());
  const mentor = await factories.createMember();
  const { id } = await factories.createClass({ mentorId: mentor.id });

  const message = await capturePushMessage(mentor, () => client.delete(`/classes/${id}`));

  expect(message.topics).toEqual(['threads']);
});

describe("a student's parent", () => {
  async function createFamily() {
    const schoolClass = await factories.createClass();
    const student = await factories.createBillingAccount({ classId: schoolClass.id });
    const parent = await factories.createParent({ billingAccountId: student.id });
    return { schoolClass, student, parent };
  }

  async function importStudent({ externalId, name }, className) {
    const lines = ['Student ID;Name;Class', `${externalId};${name};${className}`];
    await importFile(await factories.createManager(), lines, { kind: 'accounts' });
  }

  it('refetches threads when a manager moves the student', async () => {
    const client = requestAs(await factories.createManager());
    const { student, parent } = await createFamily();
    const { id: classId } = await factories.createClass();

    const message = await capturePushMessage(parent, () =>
      client.put(`/billing-accounts/${student.id}`).send({ ...student, classId }),
    );

    expect(message.topics).toEqual(['threads']);
  });

  it('refetches threads when an import moves the student', async () => {
    const { student, parent } = await createFamily();

    const message = await capturePushMessage(parent, () => importStudent(student, '6B'));

    expect(message.topics).toEqual(['threads']);
  });

  it('gets no push when an import keeps the class', async () => {
    const { schoolClass, student, parent } = await createFamily();

    const message = await capturePushMessage(parent, () =>
      importStudent(student, schoolClass.name),
    );

    expect(message).toBeUndefined();
  });
});

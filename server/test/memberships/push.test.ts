import { describe, expect, it } from 'vitest';
import { importFile } from '../support/imports.js';
import { changeMembership, linkMembership } from '../support/memberships.js';
import { capturePushMessage } from '../support/push.js';
import { factories, requestAs } from '../support/testServer.js';

const ACCOUNT_NAME_TOPICS = ['contracts', 'invoices', 'requests', 'threads'];
const DIRECTORY_TOPICS = ['billing-accounts', 'classes', 'invitations', 'memberships'];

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
  'makes the %s refetch threads and news when the class gets another mentor',
  async role => {
    const client = requestAs(await factories.createManager());
    const { schoolClass, mentor, parent } = await factories.createClassThread();
    const users = { mentor, parent, newMentor: await factories.createMember() };
    const fields = { name: schoolClass.name, mentorId: users.newMentor.id };

    const message = await capturePushMessage(users[role], () =>
      client.put(`/classes/${schoolClass.id}`).send(fields),
    );

    expect(message.topics).toEqual(expect.arrayContaining(['news', 'threads']));
  },
);

it('makes the mentor of a new class refetch threads and news', async () => {
  const client = requestAs(await factories.createManager());
  const mentor = await factories.createMember();

  const message = await capturePushMessage(mentor, () =>
    client.post('/classes').send({ name: '1A', mentorId: mentor.id }),
  );

  expect(message.topics).toEqual(expect.arrayContaining(['news', 'threads']));
});

it('makes the mentor of a deleted class refetch threads and news', async () => {
  const client = requestAs(await factories.createManager());
  const mentor = await factories.createMember();
  const { id } = await factories.createClass({ mentorId: mentor.id });

  const message = await capturePushMessage(mentor, () => client.delete(`/classes/${id}`));

  expect(message.topics).toEqual(expect.arrayContaining(['news', 'threads']));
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

  it('refetches what shows the class when a manager moves the student', async () => {
    const client = requestAs(await factories.createManager());
    const { student, parent } = await createFamily();
    const { id: classId } = await factories.createClass();

    const message = await capturePushMessage(parent, () =>
      client.put(`/billing-accounts/${student.id}`).send({ ...student, classId }),
    );

    expect(message.topics.sort()).toEqual([...ACCOUNT_NAME_TOPICS, 'news'].sort());
  });

  it('refetches what shows the class when an import moves the student', async () => {
    const { student, parent } = await createFamily();

    const message = await capturePushMessage(parent, () => importStudent(student, '6B'));

    expect(message.topics.sort()).toEqual([...ACCOUNT_NAME_TOPICS, 'news'].sort());
  });

  it.each([
    ['student', ({ student }) => [`/billing-accounts/${student.id}`, student]],
    ['class', ({ schoolClass }) => [`/classes/${schoolClass.id}`, schoolClass]],
  ])('refetches what shows the name of a renamed %s', async (_description, getTarget) => {
    const client = requestAs(await factories.createManager());
    const family = await createFamily();
    const [path, record] = getTarget(family);

    const message = await capturePushMessage(family.parent, () =>
      client.put(path).send({ ...record, name: 'Renamed' }),
    );

    expect(message.topics.sort()).toEqual(ACCOUNT_NAME_TOPICS);
  });

  it('gets no push when an import keeps the class', async () => {
    const { schoolClass, student, parent } = await createFamily();

    const message = await capturePushMessage(parent, () =>
      importStudent(student, schoolClass.name),
    );

    expect(message).toBeUndefined();
  });
});

describe("a section's staff", () => {
  const ACCOUNT = { section: 'school', name: 'Ana Berg' };

  async function captureStaffTopics(action) {
    return (await capturePushMessage(await factories.createMember({ role: 'staff' }), action))
      .topics;
  }

  it.each([
    ['post', '/billing-accounts', 'createClass', { ...ACCOUNT, externalId: 'S-1' }],
    ['put', '/billing-accounts/:id', 'createBillingAccount', { ...ACCOUNT, externalId: 'S-2' }],
    ['post', '/classes', 'createClass', { name: '3A' }],
    ['put', '/classes/:id', 'createClass', { name: '3B' }],
    ['delete', '/classes/:id', 'createClass', {}],
    ['post', '/invitations', 'createInvitation', { section: 'school', role: 'member' }],
    ['post', '/invitations/:id/send', 'createInvitation', { email: 'ana@example.org' }],
    ['post', '/invitations/:id/withdraw', 'createInvitation', {}],
    ['post', '/memberships/:membershipId/approve', 'createPendingMember', {}],
    ['post', '/memberships/:membershipId/reject', 'createPendingMember', {}],
    ['post', '/memberships/:membershipId/revoke', 'createParent', {}],
  ])('refetch the directory after %s %s', async (method, pathPattern, factoryName, body) => {
    const client = requestAs(await factories.createManager());
    const record = await factories[factoryName]();
    const path = pathPattern.replace(/:(\w+)/, (_parameter, name) => record[name]);

    const topics = await captureStaffTopics(() => client[method](path).send(body));

    expect(topics).toEqual(expect.arrayContaining(DIRECTORY_TOPICS));
  });

  it('refetch the directory when someone enters a code', async () => {
    const { code } = await factories.createInvitation();
    const user = await factories.createUser();

    const topics = await captureStaffTopics(() => linkMembership(user, code));

    expect(topics).toEqual(expect.arrayContaining(DIRECTORY_TOPICS));
  });
});

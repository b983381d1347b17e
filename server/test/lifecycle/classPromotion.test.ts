import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { loadCaller } from '../../dev/callers.js';
import { getClassThreadId } from '../../dev/chatFixtures.js';
import { addSuggestions } from '../../src/modules/memberships/promotions/promotionRules.js';
import { fetchMessageTexts } from '../support/chats.js';
import { countStatuses } from '../support/concurrency.js';
import { archiveAccount, fetchAccount, restoreAccount } from '../support/memberships.js';
import { db, factories, requestAs, services } from '../support/testServer.js';

const manager = await factories.createManager();

function createMove({ schoolClass }, target) {
  const { id: classId, version } = schoolClass;
  return { classId, version, targetName: target?.schoolClass.name ?? null };
}

/** Three classes of two students. `moves` takes each to the next, and the last out of the school. */
async function createSchool() {
  const first = await factories.createClassThread();
  const second = await factories.createClassThread();
  const last = await factories.createClassThread();
  const moves = [createMove(first, second), createMove(second, last), createMove(last, null)];
  return { first, second, last, moves };
}

function promoteClasses(moves, fields = {}) {
  return requestAs(manager)
    .post('/class-promotions')
    .send({ clientId: randomUUID(), moves, ...fields });
}

async function fetchClass({ schoolClass }) {
  return (await requestAs(manager).get(`/classes/${schoolClass.id}`).expect(200)).body;
}

describe('the plan', () => {
  it.each([
    ['5B', 'move', '6B'],
    ['Year 9 (group 2)', 'move', 'Year 10 (group 2)'],
    ['05a', 'move', '06a'],
    ['12C', 'leave', '13C'],
    ['Reception', 'stay', null],
    ['Class of 2031', 'stay', null],
  ])('suggests for "%s" the action %s and the name %s', (name, action, nextName) => {
    const [schoolClass] = addSuggestions([{ name }, { name: '12A' }]);

    expect(schoolClass.suggestion).toEqual({ action, nextName });
  });

  it('includes the last promotion', async () => {
    const { moves } = await createSchool();
    await promoteClasses(moves);

    const response = await requestAs(manager).get('/class-promotions/plan');

    expect(response.body.lastPromotion.createdAt).toBe('2027-01-08T09:00:00.000Z');
  });
});

describe('a promotion', () => {
  it('moves each student by one class', async () => {
    const { first, second, last, moves } = await createSchool();

    await promoteClasses(moves).expect(201);

    expect((await fetchAccount(first.parent)).classId).toBe(second.schoolClass.id);
    expect((await fetchAccount(second.parent)).classId).toBe(last.schoolClass.id);
  });

  it('archives only the students of a class without a target', async () => {
    const { last, moves } = await createSchool();

    const response = await promoteClasses(moves);

    expect(response.body).toMatchObject({ movedCount: 4, leaverCount: 2 });
    expect(await fetchAccount(last.parent)).toMatchObject({
      isArchived: true,
      leavingOn: '2027-01-08',
    });
  });

  it('creates a missing target', async () => {
    const { parent, schoolClass } = await factories.createClassThread();

    await promoteClasses([{ classId: schoolClass.id, targetName: 'Sixth form' }]);

    expect((await fetchAccount(parent)).className).toBe('Sixth form');
  });

  it('is not repeated by a replay', async () => {
    const { first, second, moves } = await createSchool();
    const clientId = randomUUID();
    await promoteClasses(moves, { clientId });

    const response = await promoteClasses(moves, { clientId });

    expect(response.headers['idempotent-replayed']).toBe('true');
    expect((await fetchAccount(first.parent)).classId).toBe(second.schoolClass.id);
  });

  it('applies one of two concurrent requests from the same plan', async () => {
    const { moves } = await createSchool();

    const responses = await Promise.all([promoteClasses(moves), promoteClasses(moves)]);

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 1 });
  });

  it('changes nothing when its last step fails', async () => {
    const { first, last, moves } = await createSchool();
    const body = { clientId: randomUUID(), moves, movesMentors: false };
    vi.spyOn(services.announcementLifecycleService, 'applyPromotion').mockRejectedValueOnce(
      new Error('Step failed'),
    );

    const promotion = services.leaverService.promoteClasses(await loadCaller(db, manager.id), body);

    await expect(promotion).rejects.toThrow('Step failed');
    expect((await fetchAccount(first.parent)).classId).toBe(first.schoolClass.id);
    expect((await fetchAccount(last.parent)).isArchived).toBe(false);
  });

  it.each([
    ['moves.0.classId', () => [{ classId: randomUUID(), targetName: null }]],
    ['moves.0.targetName', group => [createMove(group, group)]],
    ['moves', group => [createMove(group, null), createMove(group, null)]],
  ])('rejects an invalid %s', async (expectedPath, createMoves) => {
    const response = await promoteClasses(createMoves(await factories.createClassThread()));

    expect(Object.keys(response.body.fieldErrors)).toEqual([expectedPath]);
  });

  it.each([
    [false, 'second'],
    [true, 'first'],
  ])(
    'with movesMentors %s gives the second class the mentor of the %s',
    async (movesMentors, name) => {
      const school = await createSchool();

      await promoteClasses(school.moves, { movesMentors });

      expect((await fetchClass(school.second)).mentorId).toBe(school[name].mentor.id);
    },
  );

  it('lets an earlier leaver be restored to the class of their classmates', async () => {
    const { first, second, moves } = await createSchool();
    await archiveAccount(first.parent);
    await promoteClasses(moves);

    const response = await restoreAccount(first.parent);

    expect(response.body.classId).toBe(second.schoolClass.id);
  });

  it('lets one of its own leavers be restored to the last class', async () => {
    const { last, moves } = await createSchool();
    await promoteClasses(moves);

    const response = await restoreAccount(last.parent);

    expect(response.body.classId).toBe(last.schoolClass.id);
  });
});

describe('a class thread', () => {
  it('follows its students', async () => {
    const { first, second, moves } = await createSchool();

    await promoteClasses(moves);

    expect(await getClassThreadId(db, second.schoolClass.id)).toBe(first.threadId);
  });

  it('of a leaving class is not readable by the families who move into that class', async () => {
    const { second, last, moves } = await createSchool();

    await promoteClasses(moves);

    expect((await requestAs(second.parent).get(`/threads/${last.threadId}`)).status).toBe(404);
  });

  it('starts empty in a class that nobody moves into', async () => {
    const { first, moves } = await createSchool();
    await factories.createMessage({ threadId: first.threadId, senderId: first.parent.id });

    await promoteClasses(moves);

    const threadId = await getClassThreadId(db, first.schoolClass.id);
    expect(await fetchMessageTexts(first.mentor, threadId)).toEqual([]);
  });

  it('stays with a class whose students stay, when another class joins it', async () => {
    const { first, second } = await createSchool();

    await promoteClasses([createMove(first, second)]);

    expect(await getClassThreadId(db, second.schoolClass.id)).toBe(second.threadId);
  });

  it('of the larger of two merging classes carries on', async () => {
    const { first, second, last } = await createSchool();
    await factories.createBillingAccount({ classId: second.schoolClass.id });

    await promoteClasses([
      createMove(first, last),
      createMove(second, last),
      createMove(last, null),
    ]);

    expect(await getClassThreadId(db, last.schoolClass.id)).toBe(second.threadId);
  });
});

it.each([
  ['first', 404],
  ['second', 200],
])(
  'makes an earlier announcement to the two upper classes return, for a parent of the %s, %i',
  async (name, expectedStatus) => {
    const school = await createSchool();
    const classIds = [school.second.schoolClass.id, school.last.schoolClass.id];
    const { id } = await factories.createClassAnnouncement({ authorId: manager.id, classIds });

    await promoteClasses(school.moves).expect(201);

    expect((await requestAs(school[name].parent).get(`/news/${id}`)).status).toBe(expectedStatus);
  },
);

it('moves an announcement to two consecutive classes with both', async () => {
  const { first, second, moves } = await createSchool();
  const classIds = [first.schoolClass.id, second.schoolClass.id];
  const { id } = await factories.createClassAnnouncement({ authorId: manager.id, classIds });

  await promoteClasses(moves).expect(201);

  const response = await requestAs(manager).get(`/news/${id}/readership`);
  expect(response.body.recipientCount).toBe(6);
});

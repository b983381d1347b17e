import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { loadCaller } from '../../dev/callers.js';
import { getClassThreadId } from '../../dev/chatFixtures.js';
import { uploadDemoPhoto } from '../../dev/demo/files.js';
import { createUserFactories } from './users.js';

export function createChatFactories(dependencies, services) {
  const { db, clock } = dependencies;
  const { createBillingAccount, createClass, createManager, createMember, createParent } =
    createUserFactories(dependencies);

  /** Opens the thread of `userId` for a target, such as `{ kind: 'mentor', mentorId }`. */
  async function createThread({ userId, kind = 'admin', ...target }) {
    const caller = await loadCaller(db, userId);
    const threadId = await services.threadContactService.openThread(caller, { kind, ...target });
    return services.threadService.getThread(caller, threadId);
  }

  /** A class with its thread, its mentor and the parents of two students. */
  async function createClassThread(classOverrides = {}) {
    const mentor = await createMember({ displayName: 'Ingrid Larsen' });
    const schoolClass = await createClass({ mentorId: mentor.id, ...classOverrides });
    const classId = schoolClass.id;
    const student = await createBillingAccount({ classId });
    const otherStudent = await createBillingAccount({ classId, name: 'Anika Sharma' });
    return {
      threadId: await getClassThreadId(db, classId),
      schoolClass,
      mentor,
      parent: await createParent({ billingAccountId: student.id }),
      otherParent: await createParent({
        billingAccountId: otherStudent.id,
        displayName: 'Nadia Sharma',
      }),
    };
  }

  /** As `createClassThread`, but `threadId` is the first parent's thread with the mentor. */
  async function createMentorThread(classOverrides = {}) {
    const { threadId: classThreadId, ...records } = await createClassThread(classOverrides);
    const { parent, mentor } = records;
    const thread = await createThread({ userId: parent.id, kind: 'mentor', mentorId: mentor.id });
    return { ...records, classThreadId, threadId: thread.id };
  }

  /** Gives a class the new mentor "Samuel Okafor", and returns him. */
  async function replaceMentor({ id, name }) {
    const mentor = await createMember({ displayName: 'Samuel Okafor' });
    const manager = await loadCaller(db, (await createManager()).id);
    await services.classService.updateClass(manager, id, { name, mentorId: mentor.id });
    return mentor;
  }

  /** Sends a message, with its notifications. `picture` names a demo drawing to attach. */
  async function createMessage({
    threadId,
    senderId,
    text = 'Good morning',
    picture,
    clientId = randomUUID(),
  }) {
    const photo = picture && (await uploadDemoPhoto(dependencies, senderId, picture));
    const draft = { clientId, text, photoId: photo?.id };
    const sender = await loadCaller(db, senderId);
    const creation = await services.messageService.sendMessage(
      sender,
      threadId,
      draft,
      '127.0.0.1',
    );
    return creation.record;
  }

  /** Appends "Message 1" to "Message `messageCount`", a minute apart and without notifications. */
  async function createMessageHistory({ threadId, senderId, messageCount }) {
    await sql`
      with thread as (
        update threads
        set last_sequence_number = last_sequence_number + ${messageCount}, last_message_at = ${clock.now()}
        where id = ${threadId}
        returning id, last_sequence_number, last_message_at
      )
      insert into messages (thread_id, sequence_number, sender_id, client_id, text, sent_at)
      select id, last_sequence_number - age, ${senderId}, gen_random_uuid(),
        'Message ' || (${messageCount} - age), last_message_at - age * interval '1 minute'
      from thread, generate_series(0, ${messageCount} - 1) as age
    `.execute(db);
  }

  async function markThreadRead({ threadId, userId }) {
    await services.readMarkService.markThreadRead(await loadCaller(db, userId), threadId);
  }

  async function reportMessage({ messageId, userId }) {
    await services.messageReportService.reportMessage(await loadCaller(db, userId), messageId);
  }

  function blockUser({ blockerId, blockedId }) {
    return services.blockService.blockUser({ blockerId, blockedId });
  }

  return {
    blockUser,
    createThread,
    createClassThread,
    createMentorThread,
    replaceMentor,
    createMessage,
    createMessageHistory,
    markThreadRead,
    reportMessage,
  };
}

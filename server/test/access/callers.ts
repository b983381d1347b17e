import { sectionSchema } from '../../src/common/schemas.js';
import { db, factories } from '../support/testServer.js';

/** A parent, a tenant, an expert or, in section "city", a user without a membership. */
function createSectionMember(section) {
  return section === 'expert'
    ? factories.createMember({ section })
    : factories.createAuthor({ section });
}

/** The start of a scenario: `member` owns its record, and the others work in `section`. */
export async function createSectionUsers(section) {
  const [member, executor, staff, manager] = await Promise.all([
    createSectionMember(section),
    factories.createExecutor({ section }),
    factories.createStaff({ section }),
    factories.createManager({ section }),
  ]);
  return { section, member, executor, staff, manager };
}

/** A manager, and therefore staff, of every section except `excludedSection`. */
async function createOtherSectionStaff(excludedSection) {
  const user = await factories.createUser();
  const memberships = sectionSchema.options
    .filter(section => section !== excludedSection)
    .map(section => ({ userId: user.id, section, role: 'manager', status: 'active' }));
  await db.insertInto('memberships').values(memberships).execute();
  return user;
}

/** The callers who have no relation to a scenario's record. */
export async function createUnrelatedCallers(section) {
  const [guest, otherFamily, otherSectionStaff] = await Promise.all([
    factories.createGuest(),
    createSectionMember(section),
    createOtherSectionStaff(section),
  ]);
  return { noToken: null, guest, otherFamily, otherSectionStaff };
}

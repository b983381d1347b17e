import { DocumentFixtures } from '../../dev/documentFixtures.js';
import { createMinimalPdf } from '../../dev/minimalPdf.js';
import { addMilliseconds } from '../../src/common/dates.js';
import { upsertFailureRecord } from '../../src/modules/documents/signing.repository.js';
import { createEncryptedPdf } from '../support/samplePdfs.js';
import { createUserFactories } from './users.js';

export function createDocumentFactories(dependencies) {
  const { db, clock } = dependencies;
  const { createMember } = createUserFactories(dependencies);
  const fixtures = new DocumentFixtures(dependencies);

  /** Returns `{ expert, staff, document }`, and creates each user that is not given. */
  async function createDocument({
    title = 'Mentoring agreement',
    status = 'awaiting',
    pdf,
    ...users
  } = {}) {
    const section = 'expert';
    const expert = users.expert ?? (await createMember({ section, displayName: 'Amara Okafor' }));
    const staff =
      users.staff ?? (await createMember({ section, role: 'staff', displayName: 'Hanna Berg' }));
    const paragraphs = ['The Expert mentors up to three start-ups.'];
    const document = await (pdf
      ? fixtures.sendPdf(staff.id, expert.id, title, pdf)
      : fixtures.sendDocument(staff.id, expert.id, { title, paragraphs }));
    const transitions = {
      awaiting: () => document,
      signed: () => fixtures.signDocument(document),
      declined: () => fixtures.declineDocument(document, 'The fee is wrong.'),
      withdrawn: () => fixtures.withdrawDocument(document, staff.id),
    };
    return { expert, staff, document: await transitions[status]() };
  }

  async function createEncryptedSignedDocument() {
    return createDocument({
      status: 'signed',
      pdf: await createEncryptedPdf({ ownerPassword: 'owner' }),
    });
  }

  function lockSigning({ expertId, durationSeconds }) {
    const lockedUntil = addMilliseconds(clock.now(), durationSeconds * 1000);
    return upsertFailureRecord(db, expertId, { failureCount: 3, lockedUntil });
  }

  /** The text of a PDF, for a document picker to return. */
  function renderPdf() {
    return createMinimalPdf();
  }

  return { createDocument, createEncryptedSignedDocument, lockSigning, renderPdf };
}

import supertest from 'supertest';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { generateEmail } from '../factories/users.js';
import { clock, factories, pool, requestAs } from '../support/testServer.js';
import { startProductionServer } from './productionServer.js';

// Matches a stored or a formatted code, for the tests in which the code is never delivered.
const INVITATION_CODE_PATTERN = /\b(?=[\d-]*[A-Z])[A-HJ-NP-Z2-9]{5}-?[A-HJ-NP-Z2-9]{5}\b/;

const server = await startProductionServer();
const { mailServer } = server;
const api = supertest(server.url);

beforeEach(() => {
  // The factories' records must be current for the server, which reads the system clock.
  clock.setTime(new Date());
  server.clearLog();
});

afterAll(() => server.stop());

/** Six digits can also occur by chance inside a timestamp or an id, or as the process id. */
function createCodePattern(code) {
  return new RegExp(`(?<!"pid":)\\b${code}\\b`);
}

/** PostgreSQL's error for a failed check constraint quotes the whole row. */
async function rejectWrites(table) {
  await pool.query(`ALTER TABLE ${table} ADD CONSTRAINT reject_writes CHECK (false) NOT VALID`);
  onTestFinished(async () => {
    await pool.query(`ALTER TABLE ${table} DROP CONSTRAINT reject_writes`);
  });
}

async function requestSignInCode(email) {
  await api.post('/auth/code/request').send({ email });
  return mailServer.waitForCode(email);
}

async function signIn() {
  const email = generateEmail();
  const code = await requestSignInCode(email);
  const response = await api.post('/auth/code/verify').send({ email, code });
  return { code, accessToken: response.body.accessToken };
}

async function requestSigningCode({ expert, document }) {
  await requestAs(expert, server.url).post(`/documents/${document.id}/sign/code`);
  return mailServer.waitForCode(expert.email);
}

async function signDocument({ expert, document }) {
  const code = await requestSigningCode({ expert, document });
  await requestAs(expert, server.url).post(`/documents/${document.id}/sign`).send({ code });
  return code;
}

async function inviteStaff(email = generateEmail()) {
  const manager = await factories.createManager();
  await requestAs(manager, server.url)
    .post('/invitations')
    .send({ section: 'school', role: 'staff', email });
}

describe('an access token', () => {
  it('is not logged when it is issued and used', async () => {
    const session = await signIn();

    await requestAs(session, server.url).get('/me').expect(200);

    expect(await server.waitForLog('"/me"')).not.toContain(session.accessToken);
  });

  it('is not logged when the database fails', async () => {
    const user = await factories.createUser();
    await rejectWrites('users');

    await requestAs(user, server.url).patch('/me').send({ displayName: 'Elena Berg' });

    expect(await server.waitForLog('"status":500')).not.toContain(user.accessToken);
  });
});

describe('a sign-in code', () => {
  it('is not logged when it is sent and verified', async () => {
    const { code } = await signIn();

    expect(await server.waitForLog('/verify","status":200')).not.toMatch(createCodePattern(code));
  });

  it('is not logged when SMTP fails', async () => {
    const email = generateEmail();
    mailServer.rejectEmailsTo(email);

    const code = await requestSignInCode(email);

    expect(await server.waitForLog('"status":503')).not.toMatch(createCodePattern(code));
  });

  it('is not logged when the database fails', async () => {
    await rejectWrites('access_tokens');

    const { code } = await signIn();

    expect(await server.waitForLog('"status":500')).not.toMatch(createCodePattern(code));
  });
});

describe('a signing code', () => {
  it('is not logged when it is sent and verified', async () => {
    const code = await signDocument(await factories.createDocument());

    expect(await server.waitForLog('/sign","status":200')).not.toMatch(createCodePattern(code));
  });

  it('is not logged when SMTP fails', async () => {
    const { expert, document } = await factories.createDocument();
    mailServer.rejectEmailsTo(expert.email);

    const code = await requestSigningCode({ expert, document });

    expect(await server.waitForLog('"status":503')).not.toMatch(createCodePattern(code));
  });

  it('is not logged when the database fails', async () => {
    const { expert, document } = await factories.createDocument();
    await rejectWrites('documents');

    const code = await signDocument({ expert, document });

    expect(await server.waitForLog('"status":500')).not.toMatch(createCodePattern(code));
  });
});

describe('an invitation code', () => {
  it('is not logged when it is sent and entered', async () => {
    const user = await factories.createUser();
    await inviteStaff(user.email);
    const code = await mailServer.waitForCode(user.email);

    await requestAs(user, server.url).post('/memberships/link').send({ code });

    expect(await server.waitForLog('/link","status":201')).not.toMatch(INVITATION_CODE_PATTERN);
  });

  it('is not logged when SMTP fails', async () => {
    const email = generateEmail();
    mailServer.rejectEmailsTo(email);

    await inviteStaff(email);

    expect(await server.waitForLog('Failed task')).not.toMatch(INVITATION_CODE_PATTERN);
  });

  it('is not logged when the database fails', async () => {
    await rejectWrites('invitations');

    await inviteStaff();

    expect(await server.waitForLog('"status":500')).not.toMatch(INVITATION_CODE_PATTERN);
  });
});

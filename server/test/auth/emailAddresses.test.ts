import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { SmtpMailer } from '../../src/adapters/smtpMailer.js';
import { receiveCode, verifyCode } from '../support/signIn.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { api, createAppWith } from '../support/testServer.js';

async function signIn(email) {
  const response = await verifyCode(await receiveCode(email)).expect(200);
  return response.body.user;
}

it.each([
  ['ben&jo@example.org', 'ben&jo@example.org'],
  ["o'leary+fees=2027@example.org", "o'leary+fees=2027@example.org"],
  ['post@bäckerei.example', 'post@bäckerei.example'],
  ['ivan@example.xn--p1ai', 'ivan@example.рф'],
  ['info@straße.example', 'info@straße.example'],
])('signs in %s as %s', async (email, expectedEmail) => {
  const user = await signIn(email);

  expect(user.email).toBe(expectedEmail);
});

it.each([
  ['in punycode', 'post@xn--mller-kva.example'],
  ['in capitals', 'POST@MÜLLER.example'],
  ['with a combining accent', 'post@mu\u0308ller.example'],
  ['with an ideographic full stop', 'post@müller。example'],
])('returns the same user for a domain %s', async (_spelling, email) => {
  const expectedUser = await signIn('post@müller.example');

  const user = await signIn(email);

  expect(user.id).toBe(expectedUser.id);
});

it.each([
  'ben@example',
  'ben@example.org.',
  'ben..jo@example.org',
  'ben jo@example.org',
  'ben@jo@example.org',
  'ben@example.org,jo@example.org',
  'Ben <ben@example.org>',
  'ben@example.org/path',
  'ben@example.org:25',
  'ben@ex%61mple.org',
  'ben@exam\nple.org',
  'ben@-example.org',
  'ben@192.0.2.1',
  'ben@xn--0.example',
  'jörg@example.org',
])('rejects %j', async email => {
  const response = await api.post('/auth/code/request').send({ email });

  expect(response.body.fieldErrors.email.code).toBe('invalid_email');
});

it.each([
  ['ben&jo@example.org', 'To: ben&jo@example.org'],
  ['post@bäckerei.example', 'To: post@xn--bckerei-5wa.example'],
  ['ivan@example.рф', 'To: ivan@example.xn--p1ai'],
])('addresses the email to %s in ASCII', async (email, expectedHeader) => {
  const smtpServer = await startSmtpServer();
  onTestFinished(smtpServer.stop);
  const app = createAppWith({ mailer: new SmtpMailer(smtpServer.url, 'quadra@example.org') });

  await supertest(app).post('/auth/code/request').send({ email }).expect(204);

  expect(smtpServer.headers[0]).toContain(expectedHeader);
});

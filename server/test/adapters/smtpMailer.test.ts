import { expect, it, onTestFinished } from 'vitest';
import { SmtpMailer } from '../../src/adapters/smtpMailer.js';
import { startSmtpServer } from '../support/smtpServer.js';

const email = { to: 'mira@example.org', subject: 'Счёт за обучение', text: '004271 is your code' };

it('delivers an email over SMTP', async () => {
  const smtpServer = await startSmtpServer();
  onTestFinished(smtpServer.stop);

  await new SmtpMailer(smtpServer.url, 'Quadra <quadra@example.org>').sendEmail(email);

  expect(smtpServer.emails).toEqual([{ ...email, from: 'quadra@example.org' }]);
});

it('rejects when the SMTP server is stopped', async () => {
  const smtpServer = await startSmtpServer();
  await smtpServer.stop();

  await expect(
    new SmtpMailer(smtpServer.url, 'quadra@example.org').sendEmail(email),
  ).rejects.toThrow('ECONNREFUSED');
});

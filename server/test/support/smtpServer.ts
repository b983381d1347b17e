import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export function createSmtpError(responseCode) {
  return Object.assign(new Error('Rejected'), { responseCode });
}

/**
 * A local SMTP server that collects the emails it receives, oldest first. It replies to an email
 * when `acknowledgeEmail` settles. The other options are smtp-server's.
 */
export async function startSmtpServer(port = 0, { acknowledgeEmail, ...serverOptions } = {}) {
  const emails = [];
  const headers = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, callback) {
      const { from, to, subject, text, headerLines } = await simpleParser(stream);
      const email = { from: from.value[0].address, to: to.text, subject, text: text.trim() };
      headers.push(headerLines.map(header => header.line));
      emails.push(email);
      await Promise.resolve(acknowledgeEmail?.(email)).then(() => callback(), callback);
    },
    ...serverOptions,
  });
  // A client that times out resets its connection, which smtp-server reports as an error.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    emails,
    headers,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A local SMTP server that collects the emails it receives, oldest first. */
export async function startSmtpServer(port = 0) {
  const emails = [];
  const headers = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, callback) {
      const { from, to, subject, text, headerLines } = await simpleParser(stream);
      headers.push(headerLines.map(header => header.line));
      emails.push({ from: from.value[0].address, to: to.text, subject, text: text.trim() });
      callback();
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    emails,
    headers,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

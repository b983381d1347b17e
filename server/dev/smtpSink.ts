import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export type SmtpSink = { url: string; port: number; stop: () => Promise<void> };

/** Accepts every email on a loopback `port`, and passes its MIME source to `onEmail`. */
export async function startSmtpSink(
  onEmail: (source: string) => void,
  port = 0,
): Promise<SmtpSink> {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, _session, callback) => {
      void text(stream)
        .then(onEmail)
        .then(() => callback(), callback);
    },
  });
  // A killed client resets its connection, and an unhandled "error" event would end this process.
  smtpServer.on('error', () => undefined);

  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const address = listener.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${address.port}`,
    port: address.port,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

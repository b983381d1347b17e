import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export type SmtpSink = { url: string; port: number; stop: () => Promise<void> };

/**
 * Accepts email on a loopback `port`, and passes its MIME source to `onEmail`. If that returns a
 * promise, the acknowledgement waits for it.
 */
export async function startSmtpSink(
  onEmail: (source: string) => unknown,
  port = 0,
  serverOptions: SMTPServerOptions = {},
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
    ...serverOptions,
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

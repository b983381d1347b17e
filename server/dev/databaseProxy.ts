import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';

export type DatabaseProxy = {
  url: string;
  /**
   * Discards all traffic of the open connections from now on, as a firewall does after it has lost
   * their state. Neither side sees them close. New connections work.
   */
  silenceConnections: () => void;
  stop: () => Promise<void>;
};

/** Forwards a loopback port to the PostgreSQL server of `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets: Socket[] = [];

  const server = createServer({ allowHalfOpen: true, noDelay: true }, clientSocket => {
    const databaseSocket = connect({ host, port, noDelay: true });
    for (const socket of [clientSocket, databaseSocket]) {
      // A killed process resets its connections.
      sockets.push(socket.on('error', () => undefined));
    }
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    silenceConnections: () => sockets.forEach(socket => socket.unpipe().resume()),
    async stop() {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}

import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const MYSQL_PORT = 3306;

/** A second address for a database. To its clients, `stop` and `start` look like a restart. */
export async function relayDatabase(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = [];
  const relay = createServer((client) => {
    const database = connect(target.port || MYSQL_PORT, target.hostname);
    sockets.push(client, database);
    client.on('error', () => database.destroy());
    database.on('error', () => client.destroy());
    client.pipe(database).pipe(client);
  });
  const listenOn = (port) => once(relay.listen(port, '127.0.0.1'), 'listening');
  await listenOn(0);
  const { port } = relay.address();

  return {
    databaseUrl: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    start: () => listenOn(port),
    async stop() {
      for (const socket of sockets.splice(0)) socket.destroy();
      await once(relay.close(), 'close');
    },
  };
}

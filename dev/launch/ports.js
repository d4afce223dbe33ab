import { once } from 'node:events';
import { createServer, isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { SetupError } from '@margenda/backend/src/errors.js';

export const LOOPBACK = '127.0.0.1';

const DEFAULT_PORTS = { PORT: 3000, PREVIEW_PORT: 8081 };
const EVERY_INTERFACE = ['0.0.0.0', '::'];

function explain(error, { variable, port, host }) {
  if (error.code === 'EADDRINUSE') {
    return `Port ${port} is in use. Stop what is running there, or set ${variable} to a free port.`;
  }
  if (error.code === 'ERR_SOCKET_BAD_PORT') return `${variable} must be a number up to 65535.`;
  return `Cannot listen on ${host}, port ${port} (${error.code}). Check HOST and ${variable}.`;
}

/** Listens on the port that an environment variable names. */
export async function listenOn(server, variable, host) {
  const port = Number(process.env[variable]?.trim() || DEFAULT_PORTS[variable]);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new SetupError(explain(error, { variable, port, host }));
  }
}

/** The port that an environment variable names, once it has proved to be free. */
export async function checkPort(variable) {
  const probe = createServer((socket) => socket.destroy());
  await listenOn(probe, variable, LOOPBACK);
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

function addressOnNetwork() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** The address to type into the app. */
export function urlOf(server) {
  const { address, port } = server.address();
  const host = EVERY_INTERFACE.includes(address) ? (addressOnNetwork() ?? LOOPBACK) : address;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

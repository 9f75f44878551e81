import { createServer, type AddressInfo } from 'node:net';

import { exitWithMessage } from './exitWithMessage';

/** Binds and releases `port`. Returns the bound port, or null when it is in use. */
function tryListen(port: number): Promise<number | null> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(null));
    server.listen(port, '127.0.0.1', () => {
      const address = server.address() as AddressInfo;
      server.close(() => resolve(address.port));
    });
  });
}

export async function findFreePort(): Promise<number> {
  return (await tryListen(0)) ?? exitWithMessage('No port is free on 127.0.0.1.');
}

export async function findBusyPorts(ports: number[]): Promise<number[]> {
  const boundPorts = await Promise.all(ports.map(tryListen));
  return ports.filter((port) => !boundPorts.includes(port));
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  const busyPorts = await findBusyPorts(ports);
  if (busyPorts.length === 0) return;
  exitWithMessage(`Port in use: ${busyPorts.join(', ')}. Stop the program that listens there.`);
}

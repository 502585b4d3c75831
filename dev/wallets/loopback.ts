import {once} from 'node:events';
import type {AddressInfo, Server, Socket} from 'node:net';
import {networkInterfaces} from 'node:os';

/** Listens on a free loopback port. `stop` also ends the open connections. */
export async function listenOnLoopback(server: Server) {
  const sockets = new Set<Socket>();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    host: `127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      const closed = new Promise(resolve => server.close(resolve));
      for (const socket of sockets) socket.destroy();
      await closed;
    },
  };
}

/** Whether `url` names this computer. The stand-ins follow no other URL. */
export function isLocalUrl(url: string): boolean {
  const {hostname} = new URL(url);
  const interfaces = Object.values(networkInterfaces()).flat();
  return (
    hostname === 'localhost' ||
    interfaces.some(entry => entry?.address === hostname)
  );
}

/** Fetches a URL of this computer over loopback, even if it carries the network address. */
export function fetchLocalUrl(
  url: string,
  init?: RequestInit,
): Promise<Response> {
  if (!isLocalUrl(url)) throw new Error(`Not a local address: url=${url}`);
  const loopbackUrl = new URL(url);
  loopbackUrl.hostname = '127.0.0.1';
  return fetch(loopbackUrl, init);
}
